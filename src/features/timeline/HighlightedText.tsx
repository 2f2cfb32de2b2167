import { Text as NativeText } from 'react-native';

import { useColors } from '@/ui/ThemeProvider';

import type { TextSegment } from './searchMatches';

/** Renders inside a `Text`, whose font it inherits. */
export function HighlightedText({ segments }: { segments: readonly TextSegment[] }) {
  const colors = useColors();
  const matchStyle = { backgroundColor: colors.highlight, color: colors.textPrimary };

  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} testID="search-match" style={matchStyle}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}
