import { StyleSheet, View } from 'react-native';

import { strings } from '@/i18n';
import type { Product } from '@/services/billing';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface Props {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ product, isSelected, isDisabled, onSelect }: Props) {
  const colors = useColors();
  const { name, description, price } = strings.pro.products[product.id];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.primary : colors.outline,
        },
      ]}
    >
      <View
        style={[
          styles.radio,
          isSelected && styles.selectedRadio,
          { borderColor: isSelected ? colors.primary : colors.textTertiary },
        ]}
      />
      <View style={styles.text}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Text variant="cardTitle">{price(product.displayPrice)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 15,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  selectedOption: { padding: 14, borderWidth: 2 },
  radio: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.full },
  selectedRadio: { borderWidth: 7 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  names: { flexShrink: 1 },
});
