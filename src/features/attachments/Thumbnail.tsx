import type { PropsWithChildren } from 'react';
import { type DimensionValue, Image, StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/ThemeProvider';
import { illustrationColors } from '@/ui/tokens';

const LINE_WIDTHS: DimensionValue[] = ['60%', '100%', '80%', '100%', '45%'];

/** A page-shaped frame that shows `children`, the image at `uri`, or else lines of text. */
export function Thumbnail({ uri, children }: PropsWithChildren<{ uri?: string | null }>) {
  const colors = useColors();
  const backgroundColor = children ? colors.neutralContainer : illustrationColors.page;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor, borderColor: colors.outline }]}>
      {children ??
        (uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : (
          <TextLines />
        ))}
    </View>
  );
}

function TextLines() {
  return (
    <View style={styles.lines}>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 36,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    overflow: 'hidden',
  },
  lines: { alignSelf: 'stretch', gap: 4, paddingHorizontal: 5 },
  line: { height: 2, borderRadius: 1, backgroundColor: illustrationColors.heading },
});
