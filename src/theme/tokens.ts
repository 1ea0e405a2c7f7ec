import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { small: 12, control: 16, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  row: 58,
  addButton: 64,
  tabBar: 66,
  toast: 66,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  /** On a tablet, the width of a screen's content and of a sheet. */
  maxContentWidth: 640,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = { fast: 160, normal: 240, slow: 600 } as const;

export const shadows = {
  card: '0px 4px 12px rgba(0, 0, 0, 0.05)',
  cardBottomEdge: '0px 8px 10px -3px rgba(0, 0, 0, 0.05)',
  control: '0px 2px 8px rgba(0, 0, 0, 0.05)',
  floating: '0px 8px 20px rgba(0, 0, 0, 0.15)',
  bottomBar: '0px -4px 16px rgba(0, 0, 0, 0.07)',
} as const;

export const typography = {
  hero: { fontSize: 52, lineHeight: 62, fontWeight: '800', letterSpacing: -1 },
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 27, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: '800', letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '800' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
