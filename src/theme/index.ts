export { type AppearanceMode, AppThemeProvider, useAppTheme } from './AppThemeProvider';
export type { AppTheme, ColorPair, TextTone, Tone } from './buildTheme';
export {
  ACCENT_NAMES,
  type AccentName,
  DEFAULT_ACCENT,
  getMemberColor,
  getThemeColors,
} from './colors';
export { defineStyles, useStyles } from './defineStyles';
export type { TextVariant } from './tokens';
