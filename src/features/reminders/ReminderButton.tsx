import type { OpenDeadline } from '@/domain/deadline';

export function ReminderButton(_props: { deadline: OpenDeadline }) {
  return null;
}
