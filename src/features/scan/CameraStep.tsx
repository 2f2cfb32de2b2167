import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';

import { useDeviceSettingsAction } from '@/features/attachments/useDeviceSettingsAction';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';

import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface Props extends Omit<ViewfinderProps, 'onError'> {
  title: string;
  onClose: () => void;
}

/** Undefined while loading. It is read again on foreground, after a visit to the device settings. */
function useCameraPermission(): boolean | undefined {
  const { camera } = useServices();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => camera.requestPermission(),
  });
  const { data: isGranted } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'cameraPermission'],
    queryFn: () => camera.hasPermission().catch(() => false),
  });

  // A one-time permission can have ended when an unsaved scan is continued.
  useEffect(() => {
    if (isGranted === false) requestPermission();
  }, [isGranted, requestPermission]);
  return isGranted;
}

export function CameraStep({ title, onClose, ...viewfinderProps }: Props) {
  const isGranted = useCameraPermission();
  const settingsAction = useDeviceSettingsAction();
  const [hasFailed, setHasFailed] = useState(false);
  useAndroidBackButton(onClose, useIsFocused());

  function renderContent() {
    if (isGranted === undefined) return <LoadingState />;
    if (!isGranted) {
      const text = strings.attachments.cameraDenied;
      return (
        <EmptyState
          icon={CameraOff}
          title={text.title}
          message={text.message}
          action={settingsAction}
        />
      );
    }
    if (hasFailed) {
      const text = strings.scan.camera;
      return (
        <ErrorState
          title={text.unavailableTitle}
          message={text.unavailableMessage}
          onRetry={() => setHasFailed(false)}
        />
      );
    }
    return <Viewfinder {...viewfinderProps} onError={() => setHasFailed(true)} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={onClose} />}
      isScrollable={!isGranted || hasFailed}
    >
      {renderContent()}
    </Screen>
  );
}
