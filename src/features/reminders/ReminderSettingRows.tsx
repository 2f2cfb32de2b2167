export function ReminderSettingRows() {
  return null;
}
