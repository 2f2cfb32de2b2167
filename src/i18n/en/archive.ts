export const archiveStrings = {};
