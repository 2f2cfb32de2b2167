import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';

export interface PageTool {
  label: string;
  icon: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PageTools({ tools, isDisabled }: { tools: PageTool[]; isDisabled: boolean }) {
  return (
    <View style={styles.tools}>
      {tools.map((tool) => (
        <Touchable
          key={tool.label}
          disabled={isDisabled || tool.isDisabled}
          onPress={tool.onPress}
          style={styles.tool}
        >
          <Icon icon={tool.icon} size={22} />
          <Text variant="label" color="textSecondary">
            {tool.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
});
