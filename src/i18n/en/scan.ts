export const scanStrings = {};
