import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUpdateSettings } from '@/features/common/useSettings';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { HeroScreen } from '@/ui/HeroScreen';
import { ListRow } from '@/ui/ListRow';
import { PaperIllustration } from '@/ui/PaperIllustration';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

// Below this height the illustration would push the privacy and disclaimer cards out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

export function WelcomeScreen() {
  const updateSettings = useUpdateSettings();
  const isIllustrationShown = useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const text = strings.welcome;

  return (
    <HeroScreen
      hero={
        <View style={styles.hero}>
          <Text variant="bodyStrong" color="primary">
            {strings.common.appName}
          </Text>
          {isIllustrationShown && (
            <View style={styles.illustration}>
              <PaperIllustration width={300} />
            </View>
          )}
          <Text variant="screenTitle" role="heading">
            {text.headline}
          </Text>
        </View>
      }
      footer={
        <>
          {updateSettings.isError && <FieldError message={strings.common.saveFailed} />}
          <Button
            label={text.start}
            onPress={() => updateSettings.mutate({ onboardingDone: true })}
          />
        </>
      }
    >
      <View style={styles.cards}>
        <RowGroup>
          <ListRow
            icon={ShieldCheck}
            tone="primary"
            title={text.privacyTitle}
            subtitle={text.privacyMessage}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Info}
            tone="warning"
            title={text.disclaimerTitle}
            subtitle={text.disclaimerMessage}
          />
        </RowGroup>
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.md, gap: spacing.md },
  illustration: { alignItems: 'center', paddingVertical: spacing.xl },
  cards: { gap: 10 },
});
