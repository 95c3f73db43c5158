import type { Biometrics, PromptOutcome, PromptWords } from '@/device/biometrics';

const FLAG = 'simulated:biometrics';

const BUTTONS: Partial<Record<PromptOutcome, string>> = {
  passed: 'Succeed',
  failed: 'Fail',
  enrolmentChanged: 'Change enrolment',
  cancelled: 'Cancel',
};

/** Open the app with `?sensor=noHardware` or `?sensor=notEnrolled` to see it on such a phone. */
const sensor = new URLSearchParams(location.search).get('sensor');

function prompt({ title }: PromptWords) {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.ariaLabel = 'Simulated biometric prompt';
  dialog.style.cssText = 'margin-bottom: 16px; border: 3px dashed #b45309; font: 14px monospace';
  dialog.innerHTML = `
    <strong>${dialog.ariaLabel}</strong>
    <p></p>
    <form method="dialog" style="display: grid; grid: auto-flow 44px / 1fr 1fr; gap: 8px">
      ${Object.entries(BUTTONS)
        .map(([outcome, label]) => `<button value="${outcome}">${label}</button>`)
        .join('')}
    </form>`;
  dialog.querySelector('p')?.append(title);
  dialog.showModal();

  return new Promise<PromptOutcome>((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve((dialog.returnValue || 'cancelled') as PromptOutcome);
    };
  });
}

export const simulatedBiometrics: Biometrics = {
  support: () => Promise.resolve(sensor === 'noHardware' || sensor === 'notEnrolled' ? sensor : 'ready'),
  isOn: () => Promise.resolve(FLAG in localStorage),
  async turnOn(words) {
    const isPassed = (await prompt(words)) === 'passed';
    if (isPassed) localStorage.setItem(FLAG, 'on');
    return isPassed;
  },
  turnOff: () => Promise.resolve(localStorage.removeItem(FLAG)),
  verify: prompt,
};
