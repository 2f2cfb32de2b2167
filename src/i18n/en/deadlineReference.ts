export const deadlineReferenceStrings = {};
