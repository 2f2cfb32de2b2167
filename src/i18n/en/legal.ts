export const legalStrings = {};
