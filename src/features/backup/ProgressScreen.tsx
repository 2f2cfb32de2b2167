import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { PaperIllustration } from '@/ui/PaperIllustration';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

interface Props {
  title: string;
  note: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressScreen({ title, note, percent, onCancel }: Props) {
  return (
    <Screen
      footer={<Button variant="secondary" label={strings.archive.cancel} onPress={onCancel} />}
    >
      <View style={styles.container}>
        <PaperIllustration />
        <View style={styles.status}>
          <Text variant="formTitle" role="heading" isCentered>
            {title}
          </Text>
          <ProgressBar progress={percent / 100} label={title} />
          <Text variant="label" isCentered>
            {strings.archive.percent(percent)}
          </Text>
          <Text color="textSecondary" isCentered>
            {note}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  status: { width: '100%', maxWidth: 280, gap: spacing.md },
});
