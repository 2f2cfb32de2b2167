import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import type { IconComponent } from '@/ui/Icon';
import { useScrollIntoView } from '@/ui/scrollIntoView';
import type { Tone } from '@/ui/tokens';

export type NoticeKind = keyof typeof strings.pro.notices;

const NOTICE_STYLES: Record<NoticeKind, { tone: Tone; icon: IconComponent }> = {
  cancelled: { tone: 'neutral', icon: Info },
  declined: { tone: 'error', icon: CircleAlert },
  pending: { tone: 'warning', icon: Clock },
  unreachable: { tone: 'warning', icon: WifiOff },
  restored: { tone: 'success', icon: CircleCheck },
  nothing_to_restore: { tone: 'neutral', icon: Info },
  restore_failed: { tone: 'error', icon: CircleAlert },
  save_failed: { tone: 'error', icon: CircleAlert },
  ended: { tone: 'primary', icon: Info },
  unverified: { tone: 'warning', icon: WifiOff },
};

interface Props {
  kind: NoticeKind;
  /** The result of a purchase or a restore, which scrolls into view. */
  isOutcome: boolean;
}

export function ProNotice({ kind, isOutcome }: Props) {
  const viewRef = useScrollIntoView(isOutcome ? kind : undefined);

  return (
    <View ref={viewRef} collapsable={false}>
      <Banner {...NOTICE_STYLES[kind]} {...strings.pro.notices[kind]} />
    </View>
  );
}
