import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { PaperIllustration } from '@/ui/PaperIllustration';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';

interface Props {
  printedPageCount: number;
  pageCount: number;
  onCancel: () => void;
}

const text = strings.scan.saving;

export function SavingStep({ printedPageCount, pageCount, onCancel }: Props) {
  useAndroidBackButton(onCancel, useIsFocused());
  const isJoining = printedPageCount >= pageCount;

  return (
    <Screen
      footer={
        <Button
          label={strings.ui.cancel}
          variant="secondary"
          isDisabled={isJoining}
          onPress={onCancel}
        />
      }
    >
      <View style={styles.content}>
        <PaperIllustration />
        <Text variant="formTitle" role="heading" isCentered>
          {text.title}
        </Text>
        <View style={styles.progress}>
          {/* Joining the pages counts as one more step. */}
          <ProgressBar label={text.title} progress={printedPageCount / (pageCount + 1)} />
          <Text variant="secondary" isCentered aria-live="polite">
            {isJoining
              ? text.finishing
              : strings.attachments.viewer.pagePosition(printedPageCount + 1, pageCount)}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  progress: { width: '75%', gap: spacing.md },
});
