import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import type { ScanPage } from '@/domain/scanPage';
import { strings } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/ThemeProvider';
import { Touchable } from '@/ui/Touchable';
import { spacing } from '@/ui/tokens';

interface Props {
  pages: ScanPage[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onAdd: () => void;
}

const TILE_WIDTH = 48;

export function PageStrip({ pages, selectedIndex, onSelect, onAdd }: Props) {
  const { fileStore } = useServices();
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const x = Math.max(0, selectedIndex - 2) * (TILE_WIDTH + spacing.sm);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }, [selectedIndex]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
      >
        <View role="radiogroup" style={styles.pages}>
          {pages.map((page, index) => (
            <Touchable
              key={page.photoPath}
              role="radio"
              aria-label={strings.scan.page(index + 1)}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={[
                styles.tile,
                { borderColor: index === selectedIndex ? colors.primary : colors.background },
              ]}
            >
              <Image
                source={{ uri: fileStore.getStoredUri(page.imagePath) }}
                resizeMethod="resize"
                style={styles.image}
              />
              <View style={[styles.number, { backgroundColor: colors.background }]}>
                <Text variant="label" color="textPrimary" maxFontSizeMultiplier={1.4}>
                  {index + 1}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <Touchable
        aria-label={strings.scan.review.addPage}
        onPress={onAdd}
        style={[styles.tile, styles.addTile, { borderColor: colors.textTertiary }]}
      >
        <Icon icon={Plus} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  pages: { flexDirection: 'row', gap: spacing.sm },
  tile: { width: TILE_WIDTH, height: 60, padding: 2, borderRadius: 10, borderWidth: 2 },
  image: { flex: 1, borderRadius: 6 },
  number: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    paddingHorizontal: 5,
    borderTopRightRadius: 6,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
