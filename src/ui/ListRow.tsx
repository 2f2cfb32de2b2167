import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { TintedIcon } from './TintedIcon';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

/** What a swipeable wrapper adds to a row, since a screen reader cannot swipe. */
export type RowActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface ContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** A line in primary text under the subtitle, limited to three lines. */
  detail?: string | null;
  /** Short text beside the title, such as a date or the current setting. */
  value?: string | null;
  /** Shown beside the title, or under it when both do not fit. */
  badge?: ReactNode;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

interface Props
  extends ContentProps, RowActionProps, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  onPress?: () => void;
  /** A control beside the row's own touch target. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  onPress,
  accessory,
  isDisabled,
  role,
  'aria-checked': isChecked,
  accessibilityLabel,
  accessibilityActions,
  onAccessibilityAction,
  ...contentProps
}: Props) {
  const hasChevron = Boolean(onPress) && !accessory && !contentProps.trailing;
  const content = <ListRowContent hasChevron={hasChevron} {...contentProps} />;

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isChecked}
          aria-label={accessibilityLabel}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={onAccessibilityAction}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

function ListRowContent({
  title,
  subtitle,
  detail,
  value,
  badge,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  children,
}: ContentProps) {
  return (
    <>
      {icon && (
        <View style={Boolean(detail || children) && styles.topAligned}>
          <TintedIcon icon={icon} tone={isDestructive ? 'error' : tone} />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={isDestructive ? 'error' : 'textPrimary'}
            style={styles.title}
          >
            {title}
          </Text>
          {value ? <Text variant="caption">{value}</Text> : null}
          {badge}
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {detail ? (
          <Text variant="secondary" color="textPrimary" numberOfLines={3} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textTertiary" size={18} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  topAligned: { alignSelf: 'flex-start' },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, minWidth: 0 },
  detail: { marginTop: spacing.xs },
  accessory: { marginLeft: -spacing.sm, paddingRight: spacing.sm },
});
