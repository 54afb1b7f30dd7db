import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { useTheme } from '@/lib/theme';
import { useFillStyle } from './FillContext';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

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

  const isInfo = tone === 'info';
  const color = isInfo ? 'text' : tone;
  return (
    <View role={isInfo ? undefined : 'alert'} style={[styles.banner, fills[tone]]}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <TextButton
          label={actionLabel}
          color={isInfo ? 'accentText' : tone}
          onPress={onAction}
          style={styles.action}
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
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%' },
});
