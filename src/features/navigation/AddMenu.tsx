import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Send from 'lucide-react-native/icons/send';

import { useCapGuard } from '@/features/pro/useCapGuard';
import { strings } from '@/i18n';
import { ActionSheet } from '@/ui/ActionSheet';

export function AddMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const openWithinCap = useCapGuard();
  const text = strings.navigation;
  return (
    <ActionSheet
      title={text.add}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          ...text.treatment,
          icon: Pill,
          tone: 'neutral',
          onPress: () => openWithinCap('treatment', '/treatment/new'),
        },
        {
          ...text.request,
          icon: Send,
          tone: 'neutral',
          onPress: () => openWithinCap('request', '/request/new'),
        },
        {
          ...text.communication,
          icon: Phone,
          tone: 'primary',
          onPress: () => openWithinCap('communication', '/communication/new'),
        },
      ]}
    />
  );
}
