export const casesStrings = {};
