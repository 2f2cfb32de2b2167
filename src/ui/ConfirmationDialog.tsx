import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { strings } from '@/i18n';

import { Button } from './Button';
import { useModalRegistration } from './ModalCountProvider';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { radius, spacing } from './tokens';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.ui.cancel,
  isDestructive = false,
  onAnswer,
}: ConfirmationRequest & { onAnswer: (isConfirmed: boolean) => void }) {
  const colors = useColors();
  useModalRegistration(true);

  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={strings.ui.dismiss}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Text variant="formTitle" role="heading">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.sheet,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  buttons: { marginTop: spacing.md, gap: spacing.sm },
});
