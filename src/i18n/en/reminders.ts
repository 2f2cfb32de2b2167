export const remindersStrings = {
  channelName: 'Deadline reminders',
};
