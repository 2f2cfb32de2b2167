export const attachmentsStrings = {};
