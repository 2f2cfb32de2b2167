import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { useSnackbar } from '@/ui/SnackbarProvider';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { radius, spacing } from '@/ui/tokens';

const text = strings.communications.call;

export function DialBanner({ phoneNumber }: { phoneNumber: string }) {
  const { systemLinks } = useServices();
  const colors = useColors();
  const showSnackbar = useSnackbar();

  function dialNumber(): void {
    systemLinks.dial(phoneNumber).catch(() => showSnackbar({ message: text.dialFailed }));
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
      <Icon icon={Phone} color="primary" />
      <Text variant="cardTitle" color="primary" selectable style={styles.number}>
        {phoneNumber}
      </Text>
      <Button
        label={text.dial}
        accessibilityLabel={text.dialNumber(phoneNumber)}
        variant="accent"
        isCompact
        onPress={dialNumber}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  number: { flex: 1 },
});
