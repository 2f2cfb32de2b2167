import { StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/imageGeometry';

import { useColors } from './ThemeProvider';
import { radius } from './tokens';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const colors = useColors();
  const percent = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
