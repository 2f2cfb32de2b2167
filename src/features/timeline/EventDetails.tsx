import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { radius, spacing } from '@/ui/tokens';

import type { EventDescription } from './describeEvent';
import { HighlightedText } from './HighlightedText';
import type { TextSegment } from './searchMatches';

/** The lines of a timeline row below its title. */
export function EventDetails({ description }: { description: EventDescription }) {
  const { subtitle, reference, excerpts, attachment } = description;
  const referenceValue = reference && (
    <Text variant="monoSmall" color={reference.label ? 'textPrimary' : 'textSecondary'}>
      <HighlightedText segments={reference.value} />
    </Text>
  );

  return (
    <>
      <Text variant="secondary" numberOfLines={3}>
        <HighlightedText segments={subtitle} />
        {reference && !reference.label && <> · {referenceValue}</>}
      </Text>
      {reference?.label && (
        <Text variant="secondary" style={styles.line}>
          <HighlightedText segments={reference.label} /> {referenceValue}
        </Text>
      )}
      {excerpts.map((segments, index) => (
        <Excerpt key={index} segments={segments} />
      ))}
      {attachment && <AttachmentMatch {...attachment} />}
    </>
  );
}

function Excerpt({ segments }: { segments: TextSegment[] }) {
  return (
    <Text variant="secondary" color="textPrimary" numberOfLines={3} style={styles.line}>
      <HighlightedText segments={segments} />
    </Text>
  );
}

function AttachmentMatch({ fileName, excerpt }: NonNullable<EventDescription['attachment']>) {
  const colors = useColors();
  return (
    <View
      style={[styles.attachment, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <View style={styles.fileLine}>
        <Icon icon={Paperclip} color="textTertiary" size={14} />
        <Text variant="label" style={styles.fileName}>
          <HighlightedText segments={fileName} />
        </Text>
      </View>
      {excerpt && <Excerpt segments={excerpt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.xs },
  attachment: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  fileLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fileName: { flex: 1 },
});
