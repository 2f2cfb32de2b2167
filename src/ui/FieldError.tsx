import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="error" size={15} />
      </View>
      <Text variant="label" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
