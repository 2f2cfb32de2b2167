import { StyleSheet, View } from 'react-native';

import { HeaderThemeProvider, useColors } from '@/ui/ThemeProvider';

import { LockEmblem } from './LockEmblem';

/** What the app switcher shows while the lock is on. */
export function PrivacyCover() {
  const colors = useColors();

  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.headerBackground }]}
    >
      <HeaderThemeProvider>
        <LockEmblem />
      </HeaderThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
