import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useSnackbar } from '@/ui/SnackbarProvider';
import type { Action } from '@/ui/TextLink';

export function useDeviceSettingsAction(): Action {
  const { systemLinks } = useServices();
  const showSnackbar = useSnackbar();
  const text = strings.attachments.cameraDenied;

  return {
    label: text.openSettings,
    onPress: () =>
      systemLinks.openSettings().catch(() => showSnackbar({ message: text.openSettingsFailed })),
  };
}
