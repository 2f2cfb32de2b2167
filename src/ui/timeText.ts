const TIME_PATTERN = /^(\d{1,2})(?:[:.]?(\d{2}))?\s*(?:([ap])\.?(?:m\.?)?)?$/i;

export function toTimeValue(hours: number, minutes: number) {
  return [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

export function splitTimeValue(value: string) {
  return { hours: Number(value.slice(0, 2)), minutes: Number(value.slice(3)) };
}

/** Returns `HH:mm`, or null for an invalid time. Text without AM or PM is 24-hour time. */
export function parseTypedTime(text: string) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;

  const hours = Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  const period = match[3]?.toLowerCase();
  if (minutes > 59) return null;
  if (!period) return hours > 23 ? null : toTimeValue(hours, minutes);
  if (hours < 1 || hours > 12) return null;
  return toTimeValue((hours % 12) + (period === 'p' ? 12 : 0), minutes);
}
