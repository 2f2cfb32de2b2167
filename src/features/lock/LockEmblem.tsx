import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { PaperIllustration } from '@/ui/PaperIllustration';
import { useColors } from '@/ui/ThemeProvider';
import { radius } from '@/ui/tokens';

const BADGE_SIZE = 72;

export function LockEmblem() {
  const colors = useColors();
  const badgeColors = { backgroundColor: colors.primary, borderColor: colors.background };

  return (
    <View aria-hidden style={styles.emblem}>
      <PaperIllustration width={200} />
      <View style={[styles.badge, badgeColors]}>
        <Icon icon={Lock} color="onPrimary" size={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginTop: -BADGE_SIZE * 0.6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 6,
  },
});
