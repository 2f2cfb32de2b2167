import { useMutation, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';

import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useSnackbar } from '@/ui/SnackbarProvider';
import { SwitchRow } from '@/ui/SwitchRow';

import { useLock } from './LockStoreContext';

export function LockSettingRow() {
  const { authenticator } = useServices();
  const { isEnabled, setEnabled } = useLock();
  const showSnackbar = useSnackbar();
  const { title, description, needsBiometrics, changeFailed } = strings.lock.setting;

  const { data: enrolledLevel } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'enrolledLevel'],
    queryFn: () => authenticator.getEnrolledLevel(),
  });
  const changeLock = useMutation({
    mutationFn: setEnabled,
    onError: () => showSnackbar({ message: changeFailed }),
  });

  // Biometrics are a condition for turning the lock on only: the passcode can always turn it off.
  const isUnavailable = !isEnabled && (enrolledLevel === 'none' || enrolledLevel === 'passcode');

  return (
    <SwitchRow
      icon={Lock}
      title={title}
      subtitle={isUnavailable ? needsBiometrics : description}
      value={isEnabled}
      isDisabled={isUnavailable || changeLock.isPending}
      onChange={(value) => changeLock.mutate(value)}
    />
  );
}
