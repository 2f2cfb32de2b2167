import type { OpenDeadline } from '@/domain/deadline';

export function ReminderSheet(_props: {
  deadlines: OpenDeadline[];
  isOpen: boolean;
  onClose: () => void;
}) {
  return null;
}
