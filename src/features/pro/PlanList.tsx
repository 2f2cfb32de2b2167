import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import { LoadingState } from '@/ui/LoadingState';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { PlanOption } from './PlanOption';
import type { Plans } from './usePlans';

interface Props {
  plans: Plans;
  title: string | null;
  isDisabled: boolean;
}

export function PlanList({ plans, title, isDisabled }: Props) {
  if (plans.isLoading) return <LoadingState label={strings.pro.loadingPrices} />;
  if (plans.products.length === 0) return null;
  const monthlyProduct = plans.products.find(({ id }) => id === 'monthly');

  return (
    <View style={styles.container}>
      {title && <SectionHeader title={title} />}
      <View role="radiogroup" aria-label={strings.pro.plansLabel} style={styles.options}>
        {plans.products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === plans.selectedProduct}
            isDisabled={isDisabled}
            onSelect={() => plans.selectProduct(product.id)}
          />
        ))}
      </View>
      {monthlyProduct && (
        <Text variant="caption">{strings.pro.renewalTerms(monthlyProduct.displayPrice)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  options: { gap: spacing.sm },
});
