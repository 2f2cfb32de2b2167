export const backupStrings = {};
