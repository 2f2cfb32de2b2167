import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useColors } from './ThemeProvider';
import { radius, toneColors, type Tone } from './tokens';

export function TintedIcon({ icon, tone = 'neutral' }: { icon: IconComponent; tone?: Tone }) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
