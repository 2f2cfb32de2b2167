export const requestsStrings = {};
