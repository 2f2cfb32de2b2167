import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from './SectionHeader';
import type { Action } from './TextLink';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: Action }>) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
