import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RequestDetail } from '@/database/requestDetail';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { Text } from '@/ui/Text';
import { darkColors, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { listProgressSteps, type ProgressStep } from './listProgressSteps';

/** Above this font scale, four labels do not fit in one row. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** Stands on the dark header in both themes. Opens Change status, which has the whole history. */
export function RequestProgress({ detail }: { detail: RequestDetail }) {
  const steps = listProgressSteps(detail, useToday());
  return (
    <Touchable
      accessibilityHint={strings.requests.progress.hint}
      onPress={() => router.push(`/request/${detail.request.id}/status`)}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <Step key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Touchable>
  );
}

function Step({
  step: { label, caption, marker },
  isLast,
}: {
  step: ProgressStep;
  isLast: boolean;
}) {
  const isWrapped = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  const markerStyle =
    marker === 'upcoming'
      ? { borderColor: darkColors.textTertiary }
      : { borderColor: darkColors[marker], backgroundColor: darkColors[marker] };
  return (
    <View style={isWrapped ? styles.wrappedStep : styles.step}>
      <View style={styles.track}>
        <View style={[styles.marker, markerStyle]} />
        {!isLast && <View style={[styles.line, { backgroundColor: darkColors.textTertiary }]} />}
      </View>
      <Text
        variant="label"
        color="textPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  step: { flex: 1 },
  wrappedStep: { width: '50%' },
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  marker: { width: 12, height: 12, borderWidth: 2, borderRadius: radius.full },
  line: { flex: 1, height: 2, marginHorizontal: spacing.xs, opacity: 0.4 },
  text: { paddingRight: 2 },
});
