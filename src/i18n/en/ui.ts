export const uiStrings = {};
