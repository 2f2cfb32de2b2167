import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from './ThemeProvider';
import type { ColorToken } from './tokens';

export type IconComponent = LucideIcon;

interface Props {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = 20 }: Props) {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
