import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchTerm } from '@/domain/searchText';
import type { TimelineEvent } from '@/domain/timelineEvent';
import { formatMonth, formatMonthAndDay } from '@/i18n/formatDate';
import { TintedIcon } from '@/ui/TintedIcon';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { describeEvent } from './describeEvent';
import { EventDetails } from './EventDetails';
import { getEventAppearance, getEventPath } from './eventPresentation';
import { HighlightedText } from './HighlightedText';

interface Props {
  event: TimelineEvent;
  terms: readonly SearchTerm[];
  isFirstOfMonth: boolean;
  isLast: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  event,
  terms,
  isFirstOfMonth,
  isLast,
}: Props) {
  const colors = useColors();
  const description = describeEvent(event, terms);

  return (
    <>
      {isFirstOfMonth && (
        <View style={styles.month}>
          <SectionHeader title={formatMonth(event.date)} />
        </View>
      )}
      <Touchable onPress={() => router.push(getEventPath(event))} style={styles.row}>
        <View style={styles.marker}>
          <TintedIcon {...getEventAppearance(event.titleKey)} />
          {!isLast && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
        </View>
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
              <HighlightedText segments={description.title} />
            </Text>
            <Text variant="caption">{formatMonthAndDay(event.date)}</Text>
          </View>
          <EventDetails description={description} />
        </View>
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  month: { paddingBottom: 10 },
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: radius.full },
  content: { flex: 1, paddingBottom: 18 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
