import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, MIN_TOUCH_TARGET } from '@/constants';
import { useIntensityColors } from '@/hooks/pro/useIntensityColors';
import { useFormat } from '@/hooks/useFormat';
import { CELL_SIZE, CELL_STEP, findNearestDay, type HeatmapDay } from '@/lib/pro/heatmap';
import { useTheme } from '@/lib/theme';

const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 28;
const HEIGHT = LABEL_HEIGHT + 6 * CELL_STEP + CELL_SIZE;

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
  const fills = useIntensityColors();
  const scrollRef = useRef<ScrollView>(null);
  const touchedDay = useRef<HeatmapDay>(undefined);
  const width = (days.at(-1)?.x ?? 0) + CELL_SIZE;
  const scrollToToday = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToToday}
      onContentSizeChange={scrollToToday}
    >
      <Pressable
        role="img"
        aria-label={t('heatmap.description')}
        onPressIn={({ nativeEvent: { locationX, locationY } }) => {
          const rideDays = days.filter((day) => day.sessionCount > 0);
          const point = { x: locationX, y: locationY - LABEL_HEIGHT };
          touchedDay.current = findNearestDay(rideDays, point, MIN_TOUCH_TARGET / 2);
        }}
        onPress={() => touchedDay.current && onSelect(touchedDay.current.date)}
      >
        {/* A touch's location is relative to the view that it lands on. */}
        <View style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={HEIGHT}>
            {days
              .filter(({ date }) => date.endsWith('-01'))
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
          </Svg>
        </View>
      </Pressable>
    </ScrollView>
  );
});
