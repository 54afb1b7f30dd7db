import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useTheme } from '@/lib/theme';
import { useFillStyle } from './FillContext';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { LIMITED_TEXT_SCALE, MaxTextScaleContext, useIsLargeText } from './textScale';
import { useAnnouncement } from './useAnnouncement';

/** On a small phone, a longer action goes below the message. */
const MAX_NARROW_INLINE_LABEL_LENGTH = 10;

interface BannerProps {
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconComponent;
  actionLabel?: string;
  onAction?: () => void;
}

export function Banner({ message, tone = 'info', icon, actionLabel, onAction }: BannerProps) {
  const { colors } = useTheme();
  const fills = {
    info: useFillStyle(),
    warning: { backgroundColor: colors.warningSurface },
    danger: { backgroundColor: colors.dangerSurface },
  };
  useAnnouncement(tone === 'danger' ? message : undefined);

  const isInFixedBar = use(MaxTextScaleContext) === LIMITED_TEXT_SCALE;
  const isLargeText = useIsLargeText();
  const isCrowded =
    useIsNarrowWindow() && (actionLabel ?? '').length > MAX_NARROW_INLINE_LABEL_LENGTH;
  const isStacked = (isLargeText || isCrowded) && !isInFixedBar;
  const isInfo = tone === 'info';
  const color = isInfo ? 'text' : tone;
  return (
    <View
      role={isInfo ? undefined : 'alert'}
      style={[styles.banner, isStacked && styles.stacked, fills[tone]]}
    >
      {icon && !isStacked && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="caption"
        color={color}
        style={[styles.message, !isStacked && styles.inlineMessage]}
      >
        {message}
      </Text>
      {actionLabel ? (
        <TextButton
          label={actionLabel}
          color={isInfo ? 'accentText' : tone}
          onPress={onAction}
          style={isStacked ? styles.stackedAction : styles.inlineAction}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.input,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  message: { paddingVertical: spacing.md },
  inlineMessage: { flex: 1 },
  inlineAction: { maxWidth: '40%' },
  stackedAction: { marginBottom: spacing.sm },
});
