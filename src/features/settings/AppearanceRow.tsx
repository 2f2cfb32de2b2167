import SunMoon from 'lucide-react-native/icons/sun-moon';

import { useSettings, useUpdateSettings } from '@/features/common/useSettings';
import { strings } from '@/i18n';
import { APPEARANCES, type Settings } from '@/services/settings';
import { ListRow } from '@/ui/ListRow';
import { SelectionSheet } from '@/ui/SelectionSheet';
import { useSnackbar } from '@/ui/SnackbarProvider';
import { useDisclosure } from '@/ui/useDisclosure';

const OPTIONS = APPEARANCES.map((value) => ({ value, label: strings.settings.appearances[value] }));

export function AppearanceRow() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const sheet = useDisclosure();

  function saveAppearance(appearance: Settings['appearance']) {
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
