import Constants from 'expo-constants';
import { type Href, router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { BackupSettingRows } from '@/features/backup/BackupSettingRows';
import { navigateBack } from '@/features/common/navigateBack';
import { DeleteAllDataRow } from '@/features/deletion/DeleteAllDataRow';
import { LockSettingRow } from '@/features/lock/LockSettingRow';
import { ProSettingRow } from '@/features/pro/ProSettingRow';
import { ReminderSettingRows } from '@/features/reminders/ReminderSettingRows';
import { strings } from '@/i18n';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { AppearanceRow } from './AppearanceRow';

function LinkRow({ title, icon, href }: { title: string; icon: IconComponent; href: Href }) {
  return <ListRow title={title} icon={icon} onPress={() => router.push(href)} />;
}

export function SettingsScreen() {
  const { settings, legal, deletion } = strings;
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title={settings.title} onBack={navigateBack} />}>
      <RowGroup>
        <ProSettingRow />
      </RowGroup>
      <Section title={settings.sections.app}>
        <RowGroup>
          <LockSettingRow />
          <AppearanceRow />
        </RowGroup>
      </Section>
      <Section title={settings.sections.deadlines}>
        <RowGroup>
          <ReminderSettingRows />
          <LinkRow title={settings.widget} icon={LayoutGrid} href="/settings/widget" />
          <LinkRow title={settings.deadlineReference} icon={BookOpen} href="/deadline-reference" />
        </RowGroup>
      </Section>
      <Section title={settings.sections.records}>
        <RowGroup>
          <BackupSettingRows />
          <LinkRow title={deletion.recentlyDeleted.title} icon={Trash} href="/recently-deleted" />
        </RowGroup>
      </Section>
      <Section title={settings.sections.about}>
        <RowGroup>
          <LinkRow title={legal.privacy.title} icon={ShieldCheck} href="/privacy" />
          <LinkRow title={legal.disclaimer.title} icon={Info} href="/disclaimer" />
          <LinkRow title={legal.terms.title} icon={FileText} href="/terms" />
        </RowGroup>
      </Section>
      <RowGroup>
        <DeleteAllDataRow />
      </RowGroup>
      {version && (
        <Text variant="caption" isCentered>
          {settings.version(version)}
        </Text>
      )}
    </Screen>
  );
}
