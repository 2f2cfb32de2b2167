import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { strings } from '@/i18n';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';

const text = strings.backup;

export function BackupAdvice() {
  return (
    <Section title={text.adviceSection}>
      <RowGroup>
        <ListRow icon={CloudOff} tone="neutral" title={text.cloudTitle} subtitle={text.cloud} />
        <ListRow
          icon={FileArchive}
          tone="neutral"
          title={text.contentTitle}
          subtitle={text.content}
        />
        <ListRow icon={LockOpen} tone="neutral" title={text.storageTitle} subtitle={text.storage} />
      </RowGroup>
    </Section>
  );
}
