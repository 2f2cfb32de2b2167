import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useSnackbar } from '@/ui/SnackbarProvider';

export function useOpenSubscriptionSettings(): () => Promise<void> {
  const { billing } = useServices();
  const showSnackbar = useSnackbar();

  return () =>
    billing
      .openSubscriptionSettings()
      .catch(() => showSnackbar({ message: strings.pro.subscription.openFailed }));
}
