import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';
import { useColors } from '@/ui/ThemeProvider';
import { spacing } from '@/ui/tokens';

// A whole pasted letter would push the reference numbers several screens down.
const COLLAPSE_ABOVE_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;

const text = strings.denials;

export function DenialWording({ wording }: { wording: string }) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = wording.length > COLLAPSE_ABOVE_LENGTH;

  if (!wording) return <Text variant="secondary">{text.noWording}</Text>;
  return (
    <View style={[styles.quote, { borderColor: colors.outline }]}>
      <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {wording}
      </Text>
      {isLong && (
        <TextLink
          label={isExpanded ? text.showLess : text.showAll}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { alignItems: 'flex-start', gap: spacing.sm, borderLeftWidth: 3, paddingLeft: spacing.md },
});
