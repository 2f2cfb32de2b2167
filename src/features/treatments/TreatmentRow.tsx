import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pill from 'lucide-react-native/icons/pill';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';

import type { TreatmentSummary } from '@/database/treatments';
import type { TreatmentKind } from '@/domain/treatment';
import { SwipeToDelete } from '@/features/deletion/SwipeToDelete';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';

const KIND_ICONS: Record<TreatmentKind, IconComponent> = {
  drug: Pill,
  procedure: Stethoscope,
  device: Accessibility,
  imaging: ScanLine,
  other: ClipboardList,
};

/** Memoized, because `useScrollToTop` renders the list again on every navigation. */
export const TreatmentRow = memo(function TreatmentRow({
  treatment,
}: {
  treatment: TreatmentSummary;
}) {
  return (
    <RowGroup>
      <SwipeToDelete recordType="treatment" id={treatment.id}>
        <ListRow
          icon={KIND_ICONS[treatment.kind]}
          tone="neutral"
          title={treatment.name}
          subtitle={joinDetails(treatment.patientName, treatment.prescriber)}
          onPress={() => router.push(`/treatment/${treatment.id}`)}
        >
          <Text variant="caption">{strings.treatments.requestCount(treatment.requestCount)}</Text>
        </ListRow>
      </SwipeToDelete>
    </RowGroup>
  );
});
