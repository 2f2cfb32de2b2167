import { useIsFocused } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { FULL_CROP } from '@/domain/imageGeometry';
import type { PageEdits, ScanPage } from '@/domain/scanPage';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';

import { CropEditor } from './CropEditor';
import { rotateClockwise } from './cropGeometry';

interface Props {
  page: ScanPage;
  pageNumber: number;
  isApplying: boolean;
  onApply: (edits: PageEdits) => void;
  onClose: () => void;
}

const text = strings.scan.crop;

export function CropStep({ page, pageNumber, isApplying, onApply, onClose }: Props) {
  const { fileStore } = useServices();
  const [edits, setEdits] = useState(page.edits);
  useAndroidBackButton(onClose, useIsFocused());

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={text.title(pageNumber)}
          onClose={onClose}
          actions={
            <IconButton
              icon={RotateCw}
              label={strings.scan.review.rotate}
              onPress={() => setEdits(rotateClockwise)}
            />
          }
        />
      }
      footer={
        <>
          <Text variant="secondary" isCentered>
            {text.hint}
          </Text>
          <ButtonRow>
            <Button
              label={text.reset}
              variant="secondary"
              onPress={() => setEdits({ ...edits, crop: FULL_CROP })}
            />
            <Button label={text.apply} isLoading={isApplying} onPress={() => onApply(edits)} />
          </ButtonRow>
        </>
      }
    >
      <CropEditor
        photoUri={fileStore.getStoredUri(page.photoPath)}
        photoSize={page.photoSize}
        edits={edits}
        onCropChange={(crop) => setEdits({ ...edits, crop })}
      />
    </Screen>
  );
}
