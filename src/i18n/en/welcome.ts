export const welcomeStrings = {};
