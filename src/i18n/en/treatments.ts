export const treatmentsStrings = {};
