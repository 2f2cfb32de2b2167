import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { fitInside } from '@/domain/imageGeometry';
import { strings } from '@/i18n';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { Touchable } from '@/ui/Touchable';
import { radius, spacing } from '@/ui/tokens';
import { useBottomInset } from '@/ui/useBottomInset';
import { useLayoutSize } from '@/ui/useLayoutSize';

export interface ViewfinderProps {
  pageCount: number;
  isCapturing: boolean;
  isFlashOn: boolean;
  onFlashChange: (isFlashOn: boolean) => void;
  onCapture: (camera: CameraHandle) => void;
  onReview: () => void;
  onError: () => void;
}

// The shape of the sensor, so that the preview shows all of the picture and nothing else.
const PICTURE_ASPECT = { width: 3, height: 4 };

const text = strings.scan.camera;

export function Viewfinder({
  pageCount,
  isCapturing,
  isFlashOn,
  onFlashChange,
  onCapture,
  onReview,
  onError,
}: ViewfinderProps) {
  const { camera } = useServices();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const { size: viewportSize, onLayout } = useLayoutSize();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  function capturePage() {
    playSelectionHaptic();
    if (cameraRef.current) onCapture(cameraRef.current);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <View onLayout={onLayout} style={styles.viewport}>
        <View
          aria-hidden
          style={[
            styles.preview,
            fitInside(PICTURE_ASPECT, viewportSize),
            { backgroundColor: colors.surface },
          ]}
        >
          <camera.Preview
            ref={cameraRef}
            isFlashOn={isFlashOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        </View>
      </View>
      <Text variant="secondary" isCentered aria-live="polite" style={styles.hint}>
        {pageCount > 0 ? text.scannedCount(pageCount) : text.hint}
      </Text>
      <View style={styles.controls}>
        <View style={styles.leadingControl}>
          <IconButton
            icon={isFlashOn ? Zap : ZapOff}
            label={isFlashOn ? text.turnFlashOff : text.turnFlashOn}
            color={isFlashOn ? 'primary' : 'textPrimary'}
            onPress={() => onFlashChange(!isFlashOn)}
          />
        </View>
        <Touchable
          aria-label={text.takePicture}
          disabled={!isReady || isCapturing}
          onPress={capturePage}
          style={[styles.shutter, { borderColor: colors.textPrimary }]}
        >
          <View aria-hidden style={[styles.shutterCenter, { backgroundColor: colors.textPrimary }]}>
            {isCapturing && <ActivityIndicator color={colors.background} />}
          </View>
        </Touchable>
        <View style={styles.trailingControl}>
          {pageCount > 0 && (
            <Button
              label={text.review}
              variant="accent"
              isCompact
              isDisabled={isCapturing}
              onPress={onReview}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  viewport: {
    flex: 1,
    marginHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  preview: { position: 'absolute', borderRadius: radius.card, overflow: 'hidden' },
  hint: { paddingHorizontal: spacing.page },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  leadingControl: { flex: 1, alignItems: 'flex-start' },
  trailingControl: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 4,
  },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: radius.full },
});
