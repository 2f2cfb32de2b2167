import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { HeaderThemeProvider, useColors } from '@/ui/ThemeProvider';
import { spacing } from '@/ui/tokens';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';

import { LockEmblem } from './LockEmblem';
import type { LockedStatus } from './lockStore';
import { useLock } from './LockStoreContext';

export function LockScreen({ status }: { status: LockedStatus }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { load, unlock, disableWithoutPasscode } = useLock();
  // As a mutation, it also makes the widget show its deadlines again.
  const disableLock = useMutation({ mutationFn: disableWithoutPasscode });
  const { title, message, action } = strings.lock[status];

  const actions = {
    locked: unlock,
    promptFailed: unlock,
    unreadable: load,
    passcodeRemoved: () => disableLock.mutate(),
  };

  // The back button must not navigate the screens under the lock.
  useAndroidBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: colors.headerBackground,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <StatusBar style="light" />
      <HeaderThemeProvider>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Text variant="bodyStrong" color="primary">
            {strings.common.appName}
          </Text>
          <View style={styles.explanation}>
            <LockEmblem />
            <Text role="heading" variant="formTitle" isCentered>
              {title}
            </Text>
            <Text aria-live="polite" color="textSecondary" isCentered>
              {message}
            </Text>
          </View>
          <Button label={action} onPress={actions[status]} />
        </ScrollView>
      </HeaderThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.page, gap: spacing.lg },
  explanation: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
