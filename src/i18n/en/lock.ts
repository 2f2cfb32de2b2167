export const lockStrings = {};
