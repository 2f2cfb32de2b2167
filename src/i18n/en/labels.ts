export const labelsStrings = {};
