import SunMoon from 'lucide-react-native/icons/sun-moon';

import { listOptions } from '@/features/common/listOptions';
import { useSettings, useUpdateSettings } from '@/features/common/useSettings';
import { strings } from '@/i18n';
import { APPEARANCES, type Appearance } from '@/services/settings';
import { ListRow } from '@/ui/ListRow';
import { SelectionSheet } from '@/ui/SelectionSheet';
import { useSnackbar } from '@/ui/SnackbarProvider';
import { useDisclosure } from '@/ui/useDisclosure';

const OPTIONS = listOptions(APPEARANCES, strings.settings.appearances);

export function AppearanceRow() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const sheet = useDisclosure();

  function saveAppearance(appearance: Appearance) {
    updateSettings.mutate(
      { appearance },
      { onError: () => showSnackbar({ message: strings.settings.saveFailed }) },
    );
  }

  return (
    <>
      <ListRow
        title={strings.settings.appearance}
        value={strings.settings.appearances[settings.appearance]}
        icon={SunMoon}
        onPress={sheet.open}
      />
      <SelectionSheet
        title={strings.settings.appearance}
        options={OPTIONS}
        value={settings.appearance}
        onSelect={saveAppearance}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
