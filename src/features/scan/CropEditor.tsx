import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { fitInside, type Rectangle, rotateSize, type Size } from '@/domain/imageGeometry';
import type { PageEdits } from '@/domain/scanPage';
import { strings } from '@/i18n';
import { useColors } from '@/ui/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';
import { useLayoutSize } from '@/ui/useLayoutSize';

import { type CropEdge, moveCropEdges, type Offset, translateCrop } from './cropGeometry';
import { CropHandle } from './CropHandle';

interface Props {
  photoUri: string;
  photoSize: Size;
  edits: PageEdits;
  onCropChange: (crop: Rectangle) => void;
}

const labels = strings.scan.crop.handles;

// The corners come last, so that they are on top where a small crop makes the handles overlap.
const HANDLES: { label: string; edges: CropEdge[] }[] = [
  { label: labels.top, edges: ['top'] },
  { label: labels.right, edges: ['right'] },
  { label: labels.bottom, edges: ['bottom'] },
  { label: labels.left, edges: ['left'] },
  { label: labels.topLeft, edges: ['top', 'left'] },
  { label: labels.topRight, edges: ['top', 'right'] },
  { label: labels.bottomRight, edges: ['bottom', 'right'] },
  { label: labels.bottomLeft, edges: ['bottom', 'left'] },
];

function getFrame({ x, y, width, height }: Rectangle, imageSize: Size) {
  return {
    left: x * imageSize.width,
    top: y * imageSize.height,
    width: width * imageSize.width,
    height: height * imageSize.height,
  };
}

function listTrimmedAreas({ x, y, width, height }: Rectangle): Rectangle[] {
  return [
    { x: 0, y: 0, width: 1, height: y },
    { x: 0, y: y + height, width: 1, height: 1 - y - height },
    { x: 0, y, width: x, height },
    { x: x + width, y, width: 1 - x - width, height },
  ];
}

export function CropEditor({ photoUri, photoSize, edits, onCropChange }: Props) {
  const colors = useColors();
  const { size: viewportSize, onLayout } = useLayoutSize();
  const [draggedCrop, setDraggedCrop] = useState<Rectangle | null>(null);
  const crop = draggedCrop ?? edits.crop;

  // Android delivers no touch outside a parent, so the handles need a margin around the image.
  const imageSize = fitInside(rotateSize(photoSize, edits.rotation), {
    width: Math.max(1, viewportSize.width - MIN_TOUCH_SIZE),
    height: Math.max(1, viewportSize.height - MIN_TOUCH_SIZE),
  });

  function createDragGesture(moveCrop: (offset: Offset) => Rectangle) {
    const getCrop = (event: { translationX: number; translationY: number }) =>
      moveCrop({
        x: event.translationX / imageSize.width,
        y: event.translationY / imageSize.height,
      });
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedCrop(getCrop(event)))
      .onEnd((event) => onCropChange(getCrop(event)))
      .onFinalize(() => setDraggedCrop(null));
  }

  return (
    <View onLayout={onLayout} style={styles.viewport}>
      <View style={styles.handleArea}>
        <View style={[styles.image, imageSize]}>
          <Image
            source={{ uri: photoUri }}
            resizeMethod="resize"
            style={[
              rotateSize(imageSize, edits.rotation),
              { transform: [{ rotate: `${edits.rotation}deg` }] },
            ]}
          />
          {listTrimmedAreas(crop).map((area, index) => (
            <View
              key={index}
              style={[
                styles.trimmedArea,
                getFrame(area, imageSize),
                { backgroundColor: colors.background },
              ]}
            />
          ))}
          <GestureDetector
            gesture={createDragGesture((offset) => translateCrop(edits.crop, offset))}
          >
            <View
              style={[styles.frame, getFrame(crop, imageSize), { borderColor: colors.primary }]}
            />
          </GestureDetector>
        </View>
        {HANDLES.map(({ label, edges }) => (
          <CropHandle
            key={label}
            label={label}
            edges={edges}
            crop={crop}
            imageSize={imageSize}
            gesture={createDragGesture((offset) => moveCropEdges(edits.crop, edges, offset))}
            onChange={onCropChange}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of the system's back gesture at the edges of the screen.
  viewport: {
    flex: 1,
    marginHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleArea: { position: 'absolute' },
  image: { margin: MIN_TOUCH_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  trimmedArea: { position: 'absolute', opacity: 0.65 },
  frame: { position: 'absolute', borderWidth: 2 },
});
