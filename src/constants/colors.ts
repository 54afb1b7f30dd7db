export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#121212',
  surface: '#1E1E21',
  elevated: '#2C2C30',
  border: '#333338',
  text: '#FFFFFF',
  textSecondary: '#A3A3AB',
  /** Fill only; text and icons on it use `onAccent`. */
  accent: '#E4FB3C',
  onAccent: '#121212',
  /** The accent for text, icons and outlines: readable on `background` in both schemes. */
  accentText: '#E4FB3C',
  streak: '#FF7A33',
  freeze: '#62C6FF',
  rare: '#62C6FF',
  pro: '#C9A2FF',
  epic: '#C9A2FF',
  success: '#5FDB8B',
  danger: '#FF7B7B',
  /** Text and icons on a `streak`, `freeze`, `pro`, `success` or `danger` fill. */
  onStatus: '#121212',
  warning: '#FFD98A',
  warningSurface: '#382C12',
  dangerSurface: '#3A1C1E',
  /** Icons only. */
  star: '#FFD24D',
  gold: '#FFD24D',
  silver: '#C9CCD6',
  bronze: '#E0A070',
  /** Dims the screen behind a sheet. */
  backdrop: '#000000A6',
  /** Fill of a control over a photo or cover art; its content uses `onOverlay`. */
  overlay: '#121212B3',
  onOverlay: '#FFFFFF',
  /** Fill of a control or card over the map. */
  floating: '#2C2C30',
  mapLand: '#19191C',
  mapWater: '#0E1C26',
  mapRoad: '#35353C',
  mapPosition: '#4C9AFF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#FFFFFF',
  surface: '#F4F4F1',
  elevated: '#E7E7E3',
  border: '#DEDEDA',
  text: '#17171A',
  textSecondary: '#5F5F67',
  accent: '#E4FB3C',
  onAccent: '#121212',
  accentText: '#17171A',
  streak: '#C2410C',
  freeze: '#0B66A8',
  rare: '#0B66A8',
  pro: '#6D35C9',
  epic: '#6D35C9',
  success: '#15733C',
  danger: '#B42323',
  onStatus: '#FFFFFF',
  warning: '#5C3D00',
  warningSurface: '#FFF0D3',
  dangerSurface: '#FDE8E8',
  star: '#B97A00',
  gold: '#8A5B00',
  silver: '#5F6470',
  bronze: '#99501A',
  backdrop: '#00000073',
  overlay: '#121212B3',
  onOverlay: '#FFFFFF',
  floating: '#FFFFFF',
  mapLand: '#EEEEE9',
  mapWater: '#C9E0EE',
  mapRoad: '#FFFFFF',
  mapPosition: '#1A6FE0',
};

export const palettes: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Avatar fills, the same in both schemes; initials on them use `onAccent`. */
export const avatarColors = [
  '#FF9EB5',
  '#F2E28A',
  '#C9B2FF',
  '#8AD8FF',
  '#FFB38A',
  '#9BE8B4',
] as const;

/** Cover art palettes, the same in both schemes. */
export const skies = {
  sunset: { top: '#3B1E5E', horizon: '#FF8A5B', sun: '#FFE08A' },
  ocean: { top: '#0B3C5D', horizon: '#59C3C3', sun: '#FFF4C2' },
  night: { top: '#16213E', horizon: '#7A5CFA', sun: '#F5D0FE' },
  forest: { top: '#12403A', horizon: '#B6D957', sun: '#FBFFD1' },
  rose: { top: '#5A1835', horizon: '#F2587A', sun: '#FFD6A5' },
} as const;

export type SkyName = keyof typeof skies;

export const terrainColor = '#14141A';
