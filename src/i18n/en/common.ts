export const commonStrings = {};
