import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderFunction } from 'react-native-markdown-display';

import { strings } from '@/i18n';
import { useColors } from '@/ui/ThemeProvider';
import { type Colors, fontFamilies, radius, spacing, typography } from '@/ui/tokens';

// Only the syntax that the export writes, so that the preview can load no image and open no link.
const parser = MarkdownIt('zero').enable([
  'heading',
  'list',
  'blockquote',
  'emphasis',
  'newline',
  'escape',
  'entity',
]);

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={styles.heading}>
    {children}
  </View>
);
const rules = { heading1: renderHeading, heading2: renderHeading };

function createMarkdownStyles(colors: Colors) {
  return StyleSheet.create({
    heading1: { ...typography.formTitle, color: colors.textPrimary },
    heading2: { ...typography.cardTitle, color: colors.textPrimary },
    paragraph: {
      ...typography.secondary,
      color: colors.textSecondary,
      marginTop: 0,
      marginBottom: 0,
    },
    list_item: { ...typography.secondary, color: colors.textPrimary },
    bullet_list_icon: { marginLeft: 0, marginRight: spacing.sm },
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal', color: colors.textPrimary },
    blockquote: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderLeftWidth: 3,
      marginLeft: 0,
      marginTop: spacing.xs,
      paddingLeft: spacing.md,
      gap: spacing.sm,
    },
  });
}

interface Props {
  blocks: readonly string[];
}

export function MarkdownPreview({ blocks }: Props) {
  const colors = useColors();
  const markdownStyles = useMemo(() => createMarkdownStyles(colors), [colors]);

  return (
    <FlatList
      data={blocks}
      aria-label={strings.export.preview}
      tabIndex={0}
      initialNumToRender={20}
      renderItem={({ item }) => (
        <Markdown markdownit={parser} rules={rules} style={markdownStyles}>
          {item}
        </Markdown>
      )}
      style={[styles.page, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, borderWidth: 1, borderRadius: radius.card },
  content: { padding: spacing.lg, gap: spacing.md },
  heading: { marginTop: spacing.sm },
});
