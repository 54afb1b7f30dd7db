import { avatarColors, type ColorName, palettes } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_FILLS: ColorName[] = ['background', 'surface', 'floating'];
const FILLS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...NEUTRAL_FILLS, 'elevated']],
  ['textSecondary', [...NEUTRAL_FILLS, 'elevated']],
  ['accentText', NEUTRAL_FILLS],
  ['streak', NEUTRAL_FILLS],
  ['freeze', NEUTRAL_FILLS],
  ['pro', NEUTRAL_FILLS],
  ['success', NEUTRAL_FILLS],
  ['gold', NEUTRAL_FILLS],
  ['silver', NEUTRAL_FILLS],
  ['bronze', NEUTRAL_FILLS],
  ['danger', [...NEUTRAL_FILLS, 'dangerSurface']],
  ['warning', ['warningSurface']],
  ['onAccent', ['accent']],
  ['onStatus', ['streak', 'freeze', 'pro', 'success', 'danger']],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  test.each(FILLS_BY_TEXT_COLOR)('%s text is readable on %j', (textColor, fills) => {
    const contrasts = fills.map((fill) => getContrast(colors[textColor], colors[fill]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(avatarColors)('initials are readable on the avatar colour %s', (fill) => {
  expect(getContrast(palettes.dark.onAccent, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
