import { getCalendarDate } from '@/domain/calendarDate';
import { useSettings } from '@/features/common/useSettings';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { useServices } from '@/services/ServicesContext';

/** Says "created", because the share sheet does not report whether the file was saved. */
export function useBackupStatus(): { hasBackup: boolean; label: string } {
  const { clock } = useServices();
  const { lastBackupAt } = useSettings();
  if (!lastBackupAt) return { hasBackup: false, label: strings.backup.neverCreated };

  const date = getCalendarDate(lastBackupAt, clock.getTimeZone());
  return { hasBackup: true, label: strings.backup.lastCreated(formatDate(date)) };
}
