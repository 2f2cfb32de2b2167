import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

/** The icons that the calendar requests by name. Paper's icon font is not bundled. */
const iconsByName: Record<string, LucideIcon> = {
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

function PaperIcon({ name, color, size }: { name: string; color?: string; size: number }) {
  const Glyph = iconsByName[name];
  return Glyph ? <Glyph color={color} size={size} /> : null;
}

export const paperSettings = { icon: PaperIcon };
