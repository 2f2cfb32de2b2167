export const startupStrings = {};
