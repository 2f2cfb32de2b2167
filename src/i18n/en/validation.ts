export const validationStrings = {};
