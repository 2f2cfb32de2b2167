export const lockStrings = {
  unlockPrompt: 'Unlock your records',
  locked: {
    title: 'Your records are locked',
    message: 'Use your face, fingerprint or passcode.',
    action: 'Unlock',
  },
  promptFailed: {
    title: 'Your records are locked',
    message: 'Your phone could not check that it is you. Try again in a moment.',
    action: 'Unlock',
  },
  unreadable: {
    title: 'The lock could not be checked',
    message:
      'Your records stay locked until it can be. If Retry does not help, restart your phone.',
    action: 'Retry',
  },
  passcodeRemoved: {
    title: 'This phone has no passcode',
    message:
      'The app lock needs one, so it will be turned off. To use it again, set a passcode and a face or fingerprint, then turn it on in Settings.',
    action: 'Turn off lock and open',
  },
  setting: {
    title: 'App lock',
    description: 'Locks at launch and after a minute away',
    needsBiometrics: 'Set up face or fingerprint unlock on this phone first.',
    enablePrompt: 'Turn on the app lock',
    disablePrompt: 'Turn off the app lock',
    changeFailed: 'The app lock was not changed. Try again.',
  },
};
