import { router } from 'expo-router';

import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';

export function ReferenceCapNotice() {
  return (
    <Banner
      tone="neutral"
      message={strings.communications.referenceNeedsPro}
      action={{
        label: strings.communications.seePro,
        onPress: () => router.push('/pro?cap=reference'),
      }}
    />
  );
}
