import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row, Text } from '@/components/ui';
import { MIN_TOUCH_TARGET } from '@/constants';
import { useIntensityColors } from '@/hooks/pro/useIntensityColors';
import type { StateCompletion, StateMap } from '@/lib/api/stats';
import { COMPLETION_RANGES, getCompletionLevel } from '@/lib/pro/completion';
import { findStateId, type Point } from '@/lib/pro/stateShapes';
import { mixColors, useTheme } from '@/lib/theme';
import { Swatch } from './Swatch';
import { TappablePicture } from './TappablePicture';

function Legend({ fills }: { fills: string[] }) {
  const { t } = useTranslation('pro');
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
  onSelect: (stateId: string | undefined) => void;
}

export function StateMapView({ label, map, states, selectedId, onSelect }: StateMapViewProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(map.width);
  // Most of a map is unridden land, which needs more contrast than an empty heatmap cell.
  const landFill = mixColors(colors.border, colors.textSecondary, 0.16);
  const fills = [landFill, ...useIntensityColors().slice(1)];
  const statesById = new Map(states.map((state) => [state.id, state]));
  const selectedShape = map.states.find(({ id }) => id === selectedId);

  function selectState({ x, y }: Point): void {
    const scale = map.width / width;
    onSelect(
      findStateId(map.states, { x: x * scale, y: y * scale }, (MIN_TOUCH_TARGET / 2) * scale),
    );
  }

  return (
    <>
      <TappablePicture
        label={label}
        onTap={selectState}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ aspectRatio: map.width / map.height }}
      >
        <Svg style={StyleSheet.absoluteFill} viewBox={`0 0 ${map.width} ${map.height}`}>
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
              d={path}
              fill={fills[getCompletionLevel(statesById.get(id))]}
              fillRule="evenodd"
              stroke={colors.surface}
              strokeWidth={2}
              strokeLinejoin="round"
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
      </TappablePicture>
      <Legend fills={fills} />
    </>
  );
}
