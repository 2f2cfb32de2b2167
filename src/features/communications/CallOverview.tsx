import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import type { CallContext } from '@/database/communications';
import { getCalendarDate } from '@/domain/calendarDate';
import type { Communication } from '@/domain/communication';
import { useToday } from '@/features/common/useToday';
import { CopyRow } from '@/features/references/CopyRow';
import { ReferenceRow } from '@/features/references/ReferenceRow';
import { strings } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import { useServices } from '@/services/ServicesContext';
import { AddRow } from '@/ui/AddRow';
import { CollapsibleRowGroup } from '@/ui/CollapsibleRowGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { DialBanner } from './DialBanner';

const text = strings.communications.call;

// These limits keep the note for this call near the top of the screen.
const COLLAPSED_NUMBER_COUNT = 3;
const LAST_CALL_LINE_COUNT = 4;

/** What the user dials, reads out and refers to during a call. */
export function CallOverview({ request, references, lastCall }: CallContext) {
  const { id, insurerPhone, memberId } = request;
  const numberRows = references.map((reference) => (
    <ReferenceRow key={reference.id} reference={reference} />
  ));
  if (memberId) {
    numberRows.unshift(
      <CopyRow key="memberId" label={strings.references.memberId} value={memberId} />,
    );
  }

  return (
    <>
      {insurerPhone ? (
        <DialBanner phoneNumber={insurerPhone} />
      ) : (
        <AddRow
          label={text.addPhone}
          icon={Phone}
          onPress={() => router.push(`/request/${id}/edit`)}
        />
      )}
      {numberRows.length > 0 && (
        <Section title={text.numbersTitle}>
          <CollapsibleRowGroup rows={numberRows} collapsedRowCount={COLLAPSED_NUMBER_COUNT} />
        </Section>
      )}
      {lastCall && <LastCallSection {...lastCall} />}
    </>
  );
}

function LastCallSection({ id, occurredAt, contactName, summary }: Communication) {
  const { clock } = useServices();
  const today = useToday();
  const date = formatShortDate(getCalendarDate(occurredAt, clock.getTimeZone()), today);

  return (
    <Section
      title={joinDetails(text.lastCallTitle, date, contactName)}
      action={{
        label: text.open,
        accessibilityLabel: text.openLastCall,
        onPress: () => router.push(`/communication/${id}`),
      }}
    >
      <Text variant="secondary" color="textPrimary" numberOfLines={LAST_CALL_LINE_COUNT}>
        {summary}
      </Text>
    </Section>
  );
}
