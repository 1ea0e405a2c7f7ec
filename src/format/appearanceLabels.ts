import type { AccentName, AppearanceMode } from '../theme';

export const APPEARANCE_MODE_LABELS: Record<AppearanceMode, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const ACCENT_LABELS: Record<AccentName, string> = {
  green: 'Green',
  blue: 'Blue',
  purple: 'Purple',
  orange: 'Orange',
  pink: 'Pink',
};
