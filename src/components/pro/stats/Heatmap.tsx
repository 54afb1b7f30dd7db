import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, MIN_TOUCH_TARGET } from '@/constants';
import { useIntensityColors } from '@/hooks/pro/useIntensityColors';
import { useFormat } from '@/hooks/useFormat';
import { CELL_SIZE, CELL_STEP, findNearestDay, type HeatmapDay } from '@/lib/pro/heatmap';
import type { Point } from '@/lib/pro/stateShapes';
import { useTheme } from '@/lib/theme';
import { TappablePicture } from './TappablePicture';

const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 32;
const SCROLL_EVENT_INTERVAL_MS = 16;
const HEIGHT = LABEL_HEIGHT + 6 * CELL_STEP + CELL_SIZE;

const Cells = memo(function Cells({ days }: { days: HeatmapDay[] }) {
  const fills = useIntensityColors();
  return (
    <G transform={`translate(0 ${LABEL_HEIGHT})`}>
      {days.map(({ date, level, x, y }) => (
        <Rect
          key={date}
          x={x}
          y={y}
          width={CELL_SIZE}
          height={CELL_SIZE}
          rx={4}
          fill={fills[level]}
        />
      ))}
    </G>
  );
});

interface HeatmapProps {
  days: HeatmapDay[];
  /** Receives only dates that have a session. */
  onSelect: (date: string) => void;
}

/** Scrolls through the year, and starts at today. */
export const Heatmap = memo(function Heatmap({ days, onSelect }: HeatmapProps) {
  const { t } = useTranslation('pro');
  const { colors } = useTheme();
  const { formatLocalDate } = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  // A month label that starts before this column would be clipped by the viewport.
  const [firstWholeColumnX, setFirstWholeColumnX] = useState(0);
  const width = (days.at(-1)?.x ?? 0) + CELL_SIZE;
  const scrollToToday = () => scrollRef.current?.scrollToEnd({ animated: false });

  function selectNearestDay({ x, y }: Point): void {
    const rideDays = days.filter((day) => day.sessionCount > 0);
    const day = findNearestDay(rideDays, { x, y: y - LABEL_HEIGHT }, MIN_TOUCH_TARGET / 2);
    if (day) onSelect(day.date);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) =>
        setFirstWholeColumnX(Math.ceil(nativeEvent.contentOffset.x / CELL_STEP) * CELL_STEP)
      }
      onLayout={scrollToToday}
      onContentSizeChange={scrollToToday}
    >
      <TappablePicture label={t('heatmap.description')} onTap={selectNearestDay}>
        <Svg width={width} height={HEIGHT}>
          {days
            .filter(({ date, x }) => date.endsWith('-01') && x >= firstWholeColumnX)
            .map(({ date, x }) => (
              <SvgText
                key={date}
                x={Math.min(x, width - LABEL_WIDTH)}
                y={11}
                fill={colors.textSecondary}
                fontFamily={fonts.regular}
                fontSize={12}
              >
                {formatLocalDate(date, 'monthShort')}
              </SvgText>
            ))}
          <Cells days={days} />
        </Svg>
      </TappablePicture>
    </ScrollView>
  );
});
