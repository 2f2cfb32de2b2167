import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { strings } from '@/i18n';
import { IconButton } from '@/ui/IconButton';
import { spacing } from '@/ui/tokens';
import { useLayoutSize } from '@/ui/useLayoutSize';

import { ViewerFrame, type ViewerProps } from './ViewerFrame';
import { NO_ZOOM, panZoom, scaleZoom } from './zoomGeometry';

const ZOOM_STEP = 2;
// Both platforms decode an image at its layout size, which would blur small print when zoomed.
// The image is therefore laid out this many times larger, and scaled down to fit.
const DECODING_SCALE = 3;
const ANIMATION_CONFIG = { duration: 180 };

export function ImageViewer({ uri, name, shareButton, onError }: ViewerProps) {
  const { size: viewport, onLayout } = useLayoutSize();
  const zoom = useSharedValue({ ...NO_ZOOM });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextZoom =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, ZOOM_STEP, { x, y }, viewport);
      zoom.set(withTiming({ ...nextZoom }, ANIMATION_CONFIG));
    });

  function scaleAboutCenter(factor: number) {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    zoom.set(withTiming({ ...scaleZoom(zoom.get(), factor, center, viewport) }, ANIMATION_CONFIG));
  }

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const text = strings.attachments.viewer;
  return (
    <ViewerFrame
      shareButton={shareButton}
      controls={
        <>
          <IconButton
            icon={ZoomOut}
            label={text.zoomOut}
            onPress={() => scaleAboutCenter(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={text.zoomIn}
            onPress={() => scaleAboutCenter(ZOOM_STEP)}
          />
        </>
      }
    >
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
        <View collapsable={false} onLayout={onLayout} style={styles.fill}>
          <Animated.View style={[styles.content, zoomStyle]}>
            <Image
              accessible
              aria-label={name}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="resize"
              onError={onError}
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, margin: spacing.md, alignItems: 'center', justifyContent: 'center' },
  image: {
    position: 'absolute',
    width: `${DECODING_SCALE * 100}%`,
    height: `${DECODING_SCALE * 100}%`,
    transform: [{ scale: 1 / DECODING_SCALE }],
  },
});
