import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';

import type { TimelineEvent, TimelineTitleKey } from '@/domain/timelineEvent';
import { CHANNEL_ICONS } from '@/features/communications/communicationPresentation';
import { STATUS_APPEARANCES } from '@/features/requests/StatusBadge';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return key in table;
}

export function getEventAppearance(key: TimelineTitleKey): { icon: IconComponent; tone: Tone } {
  if (key === 'treatment_added') return { icon: Plus, tone: 'neutral' };
  if (isKeyOf(STATUS_APPEARANCES, key)) return STATUS_APPEARANCES[key];
  if (isKeyOf(CHANNEL_ICONS, key)) return { icon: CHANNEL_ICONS[key], tone: 'primary' };
  return { icon: Scale, tone: 'tertiary' };
}

export function getEventPath({ type, id, requestId }: TimelineEvent): string {
  switch (type) {
    case 'treatment':
    case 'communication':
      return `/${type}/${id}`;
    case 'case':
    case 'case_decision':
      return `/case/${id}`;
    default:
      return `/request/${requestId}`;
  }
}
