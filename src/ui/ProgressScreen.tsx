import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';

import { Button } from './Button';
import { PaperIllustration } from './PaperIllustration';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';
import { Text } from './Text';
import { spacing } from './tokens';

interface Props {
  title: string;
  percent: number;
  /** Replaces the percentage under the bar. Screen readers announce its changes. */
  stepLabel?: string;
  note?: string;
  isCancellable?: boolean;
  onCancel: () => void;
}

export function ProgressScreen({
  title,
  percent,
  stepLabel,
  note,
  isCancellable = true,
  onCancel,
}: Props) {
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          label={strings.ui.cancel}
          isDisabled={!isCancellable}
          onPress={onCancel}
        />
      }
    >
      <View style={styles.container}>
        <PaperIllustration />
        <View style={styles.status}>
          <Text variant="formTitle" role="heading" isCentered>
            {title}
          </Text>
          <ProgressBar progress={percent / 100} label={title} />
          <Text variant="label" isCentered aria-live={stepLabel ? 'polite' : 'off'}>
            {stepLabel ?? strings.ui.percent(percent)}
          </Text>
          {note && (
            <Text color="textSecondary" isCentered>
              {note}
            </Text>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  status: { width: '100%', maxWidth: 280, gap: spacing.md },
});
