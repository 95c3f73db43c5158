export type BiometricSupport = 'ready' | 'noHardware' | 'notEnrolled';

/** `failed` is one prompt that may be tried again. After `lockedOut` the system itself has given up. */
export type PromptOutcome = 'passed' | 'failed' | 'cancelled' | 'lockedOut' | 'enrolmentChanged';

export interface PromptWords {
  title: string;
  cancel: string;
}

export interface Biometrics {
  support: () => Promise<BiometricSupport>;
  isOn: () => Promise<boolean>;
  /** Prompts, and records what is enrolled now. False where the prompt was not passed. */
  turnOn: (words: PromptWords) => Promise<boolean>;
  turnOff: () => Promise<void>;
  /** Passes only while the enrolment is the recorded one. Never throws. */
  verify: (words: PromptWords) => Promise<PromptOutcome>;
}
