export const remindersStrings = {};
