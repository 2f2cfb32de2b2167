import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export function LegalScreen({ documentName }: { documentName: keyof typeof strings.legal }) {
  const { title, summary, sections } = strings.legal[documentName];

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigateBack} />}>
      <Card>
        <Text variant="cardTitle">{summary}</Text>
      </Card>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text variant="bodyStrong" role="heading">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
