import { StyleSheet } from 'react-native';
import { Card, Icon, type IconComponent, Text } from '@/components/ui';
import { spacing } from '@/constants';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon icon={icon} size={24} color="accentText" />
      <Text variant="control">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: spacing.sm } });
