import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { strings } from '@/i18n';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { navigateBack } from './navigateBack';

/** Replaces a form whose record needs a treatment, while there is none. */
export function TreatmentRequiredScreen({ title }: { title: string }) {
  return (
    <Screen header={<ScreenHeader title={title} onClose={navigateBack} />}>
      <EmptyState
        {...strings.treatments.required}
        action={{
          label: strings.treatments.add,
          icon: Plus,
          onPress: () => router.replace('/treatment/new'),
        }}
      />
    </Screen>
  );
}
