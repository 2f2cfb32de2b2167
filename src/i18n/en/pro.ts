export const proStrings = {};
