import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';

import { strings } from '@/i18n';

import { IconButton } from './IconButton';

export interface NavigationButtonProps {
  onBack?: () => void;
  onClose?: () => void;
}

export function NavigationButton({ onBack, onClose }: NavigationButtonProps) {
  if (onBack) return <IconButton icon={ChevronLeft} label={strings.ui.back} onPress={onBack} />;
  if (onClose) return <IconButton icon={X} label={strings.ui.close} onPress={onClose} />;
  return null;
}
