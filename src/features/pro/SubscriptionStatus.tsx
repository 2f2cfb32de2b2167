import CalendarSync from 'lucide-react-native/icons/calendar-sync';

import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { useOpenSubscriptionSettings } from './useOpenSubscriptionSettings';
import type { ProState } from './useProState';

/** Links to the store page that cancels Monthly. Renders nothing for a user who has no subscription. */
export function SubscriptionStatus({ status, isRenewing }: ProState) {
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const text = strings.pro.subscription;

  if (status === 'lifetime' && isRenewing) {
    return (
      <Banner
        tone="warning"
        icon={CalendarSync}
        title={text.duplicateTitle}
        message={text.duplicateMessage}
        action={{ label: text.open, onPress: openSubscriptionSettings }}
      />
    );
  }
  if (status !== 'monthly') return null;
  return (
    <RowGroup>
      <ListRow
        title={text.manage}
        subtitle={isRenewing ? text.renews : text.doesNotRenew}
        icon={CalendarSync}
        onPress={openSubscriptionSettings}
      />
    </RowGroup>
  );
}
