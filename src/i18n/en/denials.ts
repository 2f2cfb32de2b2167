export const denialsStrings = {};
