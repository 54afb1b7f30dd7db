import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { pickBySeed } from '@/components/ui';
import { createRange } from '@/lib/createRange';
import { useTheme } from '@/lib/theme';
import { UpgradeCard } from '../UpgradeCard';

const WIDTH = 320;
const OPACITIES = [0.12, 0.12, 0.12, 0.4, 0.7, 1];
const BAR_LENGTHS = [320, 236, 180, 104];
// A dot map of the United States: a digit is a dot, and indexes OPACITIES.
const MAP_ROWS = [
  '4400000000.........0',
  '44000000000000....00',
  '550000000000.00.3330',
  '5533003300000000330.',
  '553300330000000000..',
  '555300330000000000..',
  '.55440000000000000..',
  '..544033300000000...',
  '......333300004.....',
  '.......33......4....',
  '........3......44...',
];
const MAP_DOTS = MAP_ROWS.flatMap((text, row) =>
  [...text].map((digit, column) => ({ cx: 46 + column * 12, cy: 5 + row * 12, digit })),
).filter(({ digit }) => digit !== '.');

function Illustration({ height, children }: { height: number; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`} fill={colors.pro}>
        {children}
      </Svg>
    </View>
  );
}

const heatmapIllustration = (
  <Illustration height={82}>
    {createRange(19 * 5).map((index) => (
      <Rect
        key={index}
        x={Math.floor(index / 5) * 17}
        y={(index % 5) * 17}
        width={14}
        height={14}
        rx={4}
        opacity={pickBySeed(OPACITIES, `cell:${index}`)}
      />
    ))}
  </Illustration>
);

const barsIllustration = (
  <Illustration height={64}>
    {BAR_LENGTHS.map((length, index) => (
      <Rect
        key={length}
        y={index * 18}
        width={length}
        height={10}
        rx={5}
        opacity={length / WIDTH}
      />
    ))}
  </Illustration>
);

const mapIllustration = (
  <Illustration height={130}>
    {MAP_DOTS.map(({ cx, cy, digit }) => (
      <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={4.8} opacity={OPACITIES[Number(digit)]} />
    ))}
  </Illustration>
);

/** What Pro adds to Stats. The pictures are illustrations and show none of the rider's data. */
export function LockedStats() {
  const { t } = useTranslation('pro');
  return (
    <>
      <UpgradeCard
        benefit="stats"
        title={t('stats.locked.heatmapTitle')}
        message={t('stats.locked.heatmapMessage')}
        preview={heatmapIllustration}
      />
      <UpgradeCard
        benefit="stats"
        title={t('stats.locked.mapTitle')}
        message={t('stats.locked.mapMessage')}
        preview={mapIllustration}
      />
      <UpgradeCard
        benefit="stats"
        title={t('stats.locked.averagesTitle')}
        message={t('stats.locked.averagesMessage')}
        preview={barsIllustration}
      />
    </>
  );
}
