import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { TintedIcon } from '@/ui/TintedIcon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const BENEFITS = [
  { icon: InfinityIcon, ...strings.pro.benefits.limits },
  { icon: FileText, ...strings.pro.benefits.reports },
  { icon: LockOpen, ...strings.pro.benefits.ownership },
];

export function ProBenefits() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} style={styles.benefit}>
          <TintedIcon icon={icon} tone="primary" />
          <View style={styles.text}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary">{description}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
