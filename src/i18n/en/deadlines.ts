export const deadlinesStrings = {};
