import type { RefusalCode } from '@domain/refusal';

export type FailureCode = RefusalCode | 'offline' | 'unreachable' | 'timeout' | 'internal';

/** A call that gave no answer. It is always thrown, so that a failure can never read as zero or as empty. */
export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

export const failureCodeOf = (error: unknown): FailureCode =>
  error instanceof CallFailure ? error.code : 'internal';

const MESSAGE_KEYS = {
  offline: 'connectToSubmit',
  unreachable: 'failureUnreachable',
  timeout: 'failureTimeout',
  internal: 'failureInternal',
  invalid: 'failureInvalid',
  unsupported_file: 'failureUnsupportedFile',
  unauthenticated: 'failureSignedOut',
  not_a_member: 'failureForbidden',
  forbidden: 'failureForbidden',
  not_found: 'failureNotFound',
  conflict: 'failureChanged',
  stale_cursor: 'failureChanged',
  too_large: 'failureTooLarge',
  too_often: 'failureTooOften',
} as const satisfies Record<FailureCode, string>;

export const failureMessageKey = (code: FailureCode) => MESSAGE_KEYS[code];

/** Whether the same call might succeed a moment later. */
export const isPassing = (code: FailureCode) => ['unreachable', 'timeout', 'internal'].includes(code);
