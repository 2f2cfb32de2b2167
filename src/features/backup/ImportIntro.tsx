import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { FailureBanner } from '@/features/archive/FailureBanner';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

const text = strings.archive;

interface Props {
  error: Error | null;
  onChooseFile: () => void;
}

export function ImportIntro({ error, onChooseFile }: Props) {
  return (
    <Screen
      header={<ScreenHeader title={text.title} onBack={navigateBack} />}
      footer={<Button label={text.chooseFile} onPress={onChooseFile} />}
    >
      <FailureBanner error={error} title={text.failedTitle} fallbackMessage={text.failed} />
      <Text color="textSecondary">{text.intro}</Text>
      <RowGroup>
        <ListRow icon={FileArchive} title={text.backupKind} subtitle={text.backupKindDetail} />
        <ListRow icon={FileBraces} title={text.archiveKind} subtitle={text.archiveKindDetail} />
      </RowGroup>
      <Banner icon={ShieldCheck} message={text.mergeNote} />
    </Screen>
  );
}
