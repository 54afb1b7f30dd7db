import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants';
import { useTheme } from '@/lib/theme';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './textScale';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Shown before the title, such as an `Avatar`. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive = false,
  ...touchable
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const chevron = touchable.onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  const valueText = value ? (
    <Text variant="caption" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && !isLargeText && (
        <Icon icon={icon} color={destructive ? 'danger' : 'textSecondary'} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return touchable.onPress ? (
    <Touchable style={styles.row} {...touchable}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

/** Draws a divider between each two of `children`. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of divided rows. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The padding adds height only to a row whose text is its tallest content.
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
  group: { paddingVertical: 0 },
});
