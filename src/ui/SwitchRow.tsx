import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { spacing, type Tone } from './tokens';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: Props) {
  return (
    <View style={styles.row}>
      {/* The text extends the touch target; assistive technology operates the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onChange(!value)}
        style={styles.text}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <View>
        <Switch
          accessible
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={spacing.md}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  text: { flex: 1 },
});
