import { StyleSheet } from 'react-native';
import { Card, Icon, type IconComponent, Text, useIsLargeText } from '@/components/ui';
import { spacing } from '@/constants';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: useIsLargeText() ? '100%' : '40%' }]}>
      <Icon icon={icon} size={24} color="accentText" />
      <Text variant="control">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: spacing.sm } });
