import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { TextLink } from '@/ui/TextLink';
import { spacing } from '@/ui/tokens';

import type { Checkout } from './useCheckout';
import type { Plans } from './usePlans';

interface Props {
  plans: Plans;
  checkout: Checkout;
  /** Replaces the purchase button when there is nothing left to do on the page. */
  exitAction?: { label: string; onPress: () => void };
}

function MainButton({ plans, checkout, exitAction }: Props) {
  if (exitAction) return <Button {...exitAction} />;
  if (plans.isUnreachable) return <Button label={strings.ui.retry} onPress={plans.retry} />;

  const product = plans.selectedProduct;
  // The label repeats the price, because a small screen shows the plans only after scrolling.
  const purchaseLabel = product
    ? strings.pro.products[product.id].action(product.displayPrice)
    : strings.pro.purchaseWithoutPrice;
  return (
    <Button
      label={checkout.isPurchasing ? strings.pro.purchasing : purchaseLabel}
      isLoading={checkout.isPurchasing}
      isDisabled={!product || checkout.isRestoring}
      onPress={() => product && checkout.purchase(product.id)}
    />
  );
}

export function ProFooter(props: Props) {
  const { terms, privacy } = strings.legal;

  return (
    <>
      <MainButton {...props} />
      <View style={styles.links}>
        <TextLink label={terms.title} color="textTertiary" onPress={() => router.push('/terms')} />
        <TextLink
          label={privacy.title}
          color="textTertiary"
          onPress={() => router.push('/privacy')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xl },
});
