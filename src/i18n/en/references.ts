export const referencesStrings = {};
