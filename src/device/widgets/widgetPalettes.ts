import type { DeadlineTone } from '@/domain/deadlineTone';
import { type Colors, darkColors, lightColors, toneColors } from '@/ui/tokens';

type HexColor = `#${string}`;

export interface WidgetPalette {
  surface: HexColor;
  heading: HexColor;
  title: HexColor;
  detail: HexColor;
  tones: Record<DeadlineTone, { text: HexColor; container: HexColor }>;
}

export type WidgetPalettes = Record<'light' | 'dark', WidgetPalette>;

function createPalette(themeColors: Colors): WidgetPalette {
  const colors = themeColors as Record<keyof Colors, HexColor>;
  const getTone = (tone: DeadlineTone) => ({
    text: colors[toneColors[tone].foreground],
    container: colors[toneColors[tone].background],
  });

  return {
    surface: colors.surface,
    heading: colors.primary,
    title: colors.textPrimary,
    detail: colors.textSecondary,
    tones: { error: getTone('error'), warning: getTone('warning'), neutral: getTone('neutral') },
  };
}

export const widgetPalettes: WidgetPalettes = {
  light: createPalette(lightColors),
  dark: createPalette(darkColors),
};
