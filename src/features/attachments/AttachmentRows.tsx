import { StyleSheet, View } from 'react-native';

import type { Owner } from '@/domain/record';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { spacing } from '@/ui/tokens';

import { useAttachmentRows } from './useAttachmentRows';

/** The rows without a title or a card of their own, for use inside a `Card`. */
export function AttachmentRows({ owner }: { owner: Owner }) {
  const { rows, onRetry } = useAttachmentRows(owner);

  if (onRetry) {
    const retryAction = { label: strings.ui.retry, onPress: onRetry };
    return <Banner tone="error" title={strings.attachments.loadFailed} action={retryAction} />;
  }
  return rows?.length ? <View style={styles.rows}>{rows}</View> : null;
}

const styles = StyleSheet.create({
  // Each row has its own padding, which replaces that of the card.
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
