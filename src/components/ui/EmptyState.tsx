import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, type SkyName, spacing } from '@/constants';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { createThemedStyles } from '@/lib/theme';
import { CoverArt } from './art/CoverArt';
import type { TerrainName } from './art/terrains';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** A list gives its empty state no height to fill, so this keeps it near the screen's centre. */
const MIN_HEIGHT_RATIO = 0.55;
const ILLUSTRATION_SIZES = { regular: 168, compact: 96 };

interface EmptyStateProps {
  title: string;
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  sky?: SkyName;
  terrain?: TerrainName;
  /** Shown on the edge of the illustration. */
  icon?: IconComponent;
  /** Shown below the action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  actionLabel,
  onAction,
  sky = 'forest',
  terrain = 'bowl',
  icon,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isCompact = !useIsTallWindow();
  const size = ILLUSTRATION_SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <View
      style={[
        styles.container,
        isCompact && styles.compact,
        { minHeight: height * MIN_HEIGHT_RATIO },
      ]}
    >
      <View style={!isCompact && styles.illustration}>
        <CoverArt
          seed={sky}
          sky={sky}
          terrain={terrain}
          style={{ width: size, height: size, borderRadius: radius.pill }}
        />
        {icon && (
          <View style={[styles.badge, isCompact && styles.compactBadge]}>
            <Icon icon={icon} color="onAccent" />
          </View>
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? <Button label={actionLabel} onPress={onAction} style={styles.action} /> : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  compact: { paddingVertical: spacing.sm, paddingHorizontal: 0 },
  illustration: { marginBottom: spacing.lg },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 10,
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  compactBadge: { right: -spacing.sm, padding: 6 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: 28 },
}));
