export const deletionStrings = {};
