import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Rectangle, Size } from '@/domain/imageGeometry';
import { strings } from '@/i18n';
import { useColors } from '@/ui/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '@/ui/tokens';

import { type CropEdge, moveCropEdges } from './cropGeometry';

interface Props {
  label: string;
  /** One edge, or the two that meet in a corner. */
  edges: readonly CropEdge[];
  crop: Rectangle;
  imageSize: Size;
  gesture: PanGesture;
  onChange: (crop: Rectangle) => void;
}

/** The fraction of the image that one screen reader action trims or restores. */
const ACCESSIBILITY_STEP = 0.02;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function CropHandle({ label, edges, crop, imageSize, gesture, onChange }: Props) {
  const colors = useColors();
  // Each is -1 at the left or top of the crop, 1 at the right or bottom, and 0 in between.
  const column = Number(edges.includes('right')) - Number(edges.includes('left'));
  const row = Number(edges.includes('bottom')) - Number(edges.includes('top'));
  const x = crop.x + (crop.width * (column + 1)) / 2;
  const y = crop.y + (crop.height * (row + 1)) / 2;
  const margins = { left: x, right: 1 - x, top: y, bottom: 1 - y };
  const trimmedPercent = Math.round(100 * Math.max(...edges.map((edge) => margins[edge])));

  function adjustCrop({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onChange(moveCropEdges(crop, edges, { x: -column * step, y: -row * step }));
  }

  const edgeShape = row === 0 ? styles.verticalEdge : styles.horizontalEdge;
  const shape = edges.length > 1 ? styles.corner : edgeShape;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={trimmedPercent}
        aria-valuetext={strings.scan.crop.trimmed(trimmedPercent)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustCrop}
        style={[styles.target, { left: x * imageSize.width, top: y * imageSize.height }]}
      >
        <View
          style={[
            styles.marker,
            shape,
            { backgroundColor: colors.textPrimary, borderColor: colors.background },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: { borderRadius: radius.full, borderWidth: 2 },
  corner: { width: 22, height: 22 },
  horizontalEdge: { width: 34, height: 12 },
  verticalEdge: { width: 12, height: 34 },
});
