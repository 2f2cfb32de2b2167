export const communicationsStrings = {};
