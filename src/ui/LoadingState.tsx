import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';

import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { spacing } from './tokens';

export function LoadingState({ label }: { label?: string }) {
  const colors = useColors();

  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={label ?? strings.ui.loading}
        size="large"
        color={colors.primary}
      />
      {label ? (
        <Text variant="secondary" isCentered>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
