import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import type { WidgetContent } from '@/services/widget';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { radius, spacing, toneColors } from '@/ui/tokens';

/** Draws the widget's content with the app's components, on a background that represents the wallpaper. */
export function WidgetPreview({ content }: { content: WidgetContent }) {
  const colors = useColors();

  return (
    <View style={[styles.wallpaper, { backgroundColor: colors.primaryContainer }]}>
      <Card style={styles.widget}>
        <Text variant="label" color="primary">
          {strings.widget.heading}
        </Text>
        {content.type === 'deadlines' &&
          content.rows.map((row, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.text}>
                <Text variant="secondaryStrong">{row.title}</Text>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {row.detail}
                </Text>
              </View>
              <Badge label={row.badge} tone={row.tone} />
            </View>
          ))}
        {content.type === 'counts' &&
          content.counts.map(({ label, count, tone }) => (
            <View key={label} style={styles.row}>
              <Text variant="bodyStrong" style={styles.text}>
                {label}
              </Text>
              <Text variant="formTitle" color={toneColors[tone].foreground}>
                {count}
              </Text>
            </View>
          ))}
        {content.type === 'message' && (
          <View style={styles.message}>
            <Text variant="cardTitle">{content.title}</Text>
            <Text variant="secondary">{content.detail}</Text>
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { padding: spacing.md, borderRadius: radius.sheet },
  widget: { minHeight: 158 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, flexBasis: 96 },
  message: { flexGrow: 1, justifyContent: 'center' },
});
