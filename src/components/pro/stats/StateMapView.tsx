import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row, Text } from '@/components/ui';
import { useIntensityColors } from '@/hooks/pro/useIntensityColors';
import type { StateCompletion, StateMap } from '@/lib/api/stats';
import { COMPLETION_RANGES, getCompletionLevel } from '@/lib/pro/completion';
import { useTheme } from '@/lib/theme';
import { Swatch } from './Swatch';

function Legend() {
  const { t } = useTranslation('pro');
  const fills = useIntensityColors();
  const labels = [
    t('stateMap.legendNone'),
    ...COMPLETION_RANGES.map((range) => t('stateMap.legendRange', range)),
  ];
  return (
    <Row aria-hidden wrap justify="space-between">
      {labels.map((label, level) => (
        <Row key={label} gap="xs">
          <Swatch color={fills[level]} />
          <Text variant="caption" color="textSecondary" style={{ fontSize: 12 }}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface StateMapViewProps {
  label: string;
  map: StateMap;
  states: StateCompletion[];
  selectedId: string | undefined;
  onSelect: (stateId: string) => void;
}

export function StateMapView({ label, map, states, selectedId, onSelect }: StateMapViewProps) {
  const { colors } = useTheme();
  const fills = useIntensityColors();
  const statesById = new Map(states.map((state) => [state.id, state]));
  const selectedShape = map.states.find(({ id }) => id === selectedId);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ aspectRatio: map.width / map.height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${map.width} ${map.height}`}>
          {map.insets.map((frame) => (
            <Rect
              key={`${frame.x},${frame.y}`}
              {...frame}
              rx={24}
              fill="none"
              stroke={colors.border}
              strokeWidth={3}
            />
          ))}
          {map.states.map(({ id, path }) => (
            <Path
              key={id}
              testID={`state-${id}`}
              d={path}
              fill={fills[getCompletionLevel(statesById.get(id))]}
              fillRule="evenodd"
              stroke={colors.surface}
              strokeWidth={2}
              strokeLinejoin="round"
              onPress={() => onSelect(id)}
            />
          ))}
          {selectedShape && (
            <Path
              d={selectedShape.path}
              fill="none"
              stroke={colors.text}
              strokeWidth={5}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      <Legend />
    </>
  );
}
