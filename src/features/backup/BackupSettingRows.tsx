import { router } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';

import { strings } from '@/i18n';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

import { useBackupStatus } from './useBackupStatus';

export function BackupSettingRows() {
  const status = useBackupStatus();
  return (
    <>
      <ListRow
        icon={Share}
        title={strings.backup.exportRow}
        subtitle={strings.backup.exportRowDetail}
        onPress={() => router.push('/export')}
      />
      <Divider style={styles.divider} />
      <ListRow
        icon={HardDriveDownload}
        tone={status.hasBackup ? 'neutral' : 'warning'}
        title={strings.backup.title}
        subtitle={status.label}
        onPress={() => router.push('/backup')}
      />
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginHorizontal: spacing.lg } });
