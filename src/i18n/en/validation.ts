export const validationStrings = {
  required: 'Fill this in.',
  choiceRequired: 'Choose one.',
  tooLong: (maximumLength: number) =>
    `Shorten this to ${maximumLength.toLocaleString('en-US')} characters or fewer.`,
  dateRequired: 'Type or pick a date.',
  invalidDate: 'Enter a real date with the month first, like 1/16/2027.',
  invalidTime: 'Enter a time like 2:30 PM.',
  dateTooEarly: (date: string) => `Choose a date on or after ${date}.`,
  dateTooLate: (date: string) => `Choose a date on or before ${date}.`,
  dateTooFarAhead: 'Check the year. This date is more than 10 years away.',
  denialBeforeDecision: (date: string) =>
    `This is before the approval on ${date}. Check the date, or turn on "This is an earlier denial".`,
  appealBeforeDenial: (date: string) =>
    `The denial being appealed is from ${date}. Check this date, or add or choose the earlier denial.`,
  statusNotAllowed: 'The status has changed since this was filled in. Choose again.',
  invalidValue: 'Check this value.',
};
