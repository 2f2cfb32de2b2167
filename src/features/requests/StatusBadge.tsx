import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import Send from 'lucide-react-native/icons/send';

import type { RequestStatus } from '@/domain/requestStatus';
import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

export const STATUS_APPEARANCES: Record<RequestStatus, { icon: IconComponent; tone: Tone }> = {
  draft: { icon: CircleDashed, tone: 'neutral' },
  submitted: { icon: Send, tone: 'neutral' },
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  partially_approved: { icon: Contrast, tone: 'success' },
  denied: { icon: CircleX, tone: 'error' },
  withdrawn: { icon: Ban, tone: 'neutral' },
  expired: { icon: CalendarX, tone: 'neutral' },
};

export function StatusBadge({ status }: { status: RequestStatus }) {
  return <Badge label={strings.labels.requestStatus[status]} {...STATUS_APPEARANCES[status]} />;
}
