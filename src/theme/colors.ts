export const LIGHT_COLORS = {
  /** Blue text, icons and rules. */
  primary: '#115BA1',
  /** Blue under `onFill` text. */
  primaryFill: '#115BA1',
  onFill: '#FFFFFF',
  background: '#FFFFFF',
  /** Dialogs, sheets and other layers above the background. */
  surface: '#FFFFFF',
  card: '#F7FBFF',
  cardBorder: '#DFEAF6',
  quiet: '#DBE6F3',
  selected: '#E8F1FB',
  neutral: '#ECEEF1',
  text: '#3C3C3C',
  textSecondary: '#666666',
  line: '#E6E6E6',
  /** Input borders, which need a contrast of 3:1. */
  outline: '#86909B',
  pass: '#2E7D32',
  warn: '#FF9800',
  onWarn: '#2B1A00',
  fail: '#CE1C1C',
  /** A state that is neither good nor bad, and must not be taken for the selection's blue. */
  accent: '#8442C4',
  passText: '#256A29',
  warnText: '#8A4B00',
  errorText: '#CE1C1C',
  passTint: '#EFF7EF',
  warnTint: '#FFF6E8',
  failTint: '#FEF3F3',
  hoverOverlay: 'rgba(17, 91, 161, 0.06)',
  pressedOverlay: 'rgba(17, 91, 161, 0.16)',
  fillHoverOverlay: 'rgba(0, 0, 0, 0.14)',
  fillPressedOverlay: 'rgba(0, 0, 0, 0.28)',
  shadow: 'rgba(17, 91, 161, 0.18)',
  scrim: 'rgba(15, 23, 32, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  primary: '#8CC2F5',
  primaryFill: '#1F6DB8',
  background: '#0F1720',
  surface: '#182431',
  card: '#182431',
  cardBorder: '#2B3A4A',
  quiet: '#24384D',
  selected: '#1D3148',
  neutral: '#2B3A4A',
  text: '#E8EDF2',
  textSecondary: '#A5B1BE',
  line: '#2B3A4A',
  outline: '#6C7D90',
  passText: '#8FD694',
  warnText: '#FFB74D',
  errorText: '#FF8A80',
  passTint: '#15291D',
  warnTint: '#2E2412',
  failTint: '#331A1D',
  hoverOverlay: 'rgba(140, 194, 245, 0.08)',
  pressedOverlay: 'rgba(140, 194, 245, 0.2)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
