import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from './ThemeProvider';

const FADE_HEIGHT = 24;

/** Fades content into the page background at the bottom edge of its parent. */
export function BottomFade({ height = FADE_HEIGHT }: { height?: number }) {
  const { background } = useColors();
  // `transparent` is transparent black, which a gradient would blend through gray.
  const transparentBackground = `${background}00`;

  return (
    <LinearGradient
      colors={[transparentBackground, background]}
      locations={[0, Math.min(FADE_HEIGHT / height, 1)]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
