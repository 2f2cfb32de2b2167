export const settingsStrings = {
  title: 'Settings',
  sections: { app: 'App', deadlines: 'Deadlines', records: 'Your records', about: 'About' },
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  saveFailed: 'That setting could not be saved. Try again.',
  widget: 'Home screen widget',
  deadlineReference: 'Deadline reference',
  version: (version: string) => `Onrecord ${version}`,
};
