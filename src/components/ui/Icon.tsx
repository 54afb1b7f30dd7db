import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/constants';
import { useTheme } from '@/lib/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** A decorative icon in a theme colour. The enclosing control carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text', filled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
