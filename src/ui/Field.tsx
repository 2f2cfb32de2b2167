import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { useScrollIntoView } from './scrollIntoView';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';
import { spacing } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  labelAction?: Action;
  isLabelHidden?: boolean;
}

/** The label above a control, and its error or hint below it. */
export function Field({
  label,
  hint,
  error,
  labelAction,
  isLabelHidden = false,
  children,
}: PropsWithChildren<FieldProps>) {
  const viewRef = useScrollIntoView(error);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelLine}>
          <Text variant="secondaryStrong" style={styles.label}>
            {label}
          </Text>
          {labelAction && <TextLink {...labelAction} />}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
