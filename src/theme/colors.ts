export type ColorScheme = 'light' | 'dark';

export const ACCENT_NAMES = ['green', 'blue', 'purple', 'orange', 'pink'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];
export const DEFAULT_ACCENT: AccentName = 'green';

interface AccentColors {
  background: string;
  surface: string;
  border: string;
  /** The background of a disabled button. */
  disabled: string;
  primary: string;
  /** A brighter primary for graphics. Its contrast is too low for text. */
  primaryBright: string;
  tint: string;
  onTint: string;
}

interface SchemeColors {
  text: string;
  textSecondary: string;
  onPrimary: string;
  /** A translucent panel over `tint`. */
  tintSurface: string;
  warning: string;
  onWarning: string;
  info: string;
  onInfo: string;
  danger: string;
  onDanger: string;
  /** The outline of an unchecked checkbox and the track of a switch that is off. */
  controlInactive: string;
  backdrop: string;
}

const FIXED_COLORS = {
  transparent: 'transparent',
  logoBackground: '#047857',
  star: '#FBBF24',
  starOutline: '#F59E0B',
  countBadge: '#DC2626',
  formerMember: '#6B7280',
  photoBackground: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  /** Text and icons on member colors, `countBadge`, `photoBackground` and `photoScrim`. */
  onSolid: '#FFFFFF',
};

export type ThemeColors = AccentColors & SchemeColors & typeof FIXED_COLORS;

const SCHEME_COLORS: Record<ColorScheme, SchemeColors> = {
  light: {
    text: '#111827',
    textSecondary: '#5B6472',
    onPrimary: '#FFFFFF',
    tintSurface: 'rgba(255, 255, 255, 0.7)',
    warning: '#FEF3C7',
    onWarning: '#92400E',
    info: '#DBEAFE',
    onInfo: '#1E40AF',
    danger: '#FEE2E2',
    onDanger: '#B91C1C',
    controlInactive: '#8B93A1',
    backdrop: 'rgba(17, 24, 39, 0.45)',
  },
  dark: {
    text: '#F9FAFB',
    textSecondary: '#9CA3AF',
    onPrimary: '#0B110D',
    tintSurface: 'rgba(0, 0, 0, 0.25)',
    warning: '#3F2D0C',
    onWarning: '#FCD34D',
    info: '#172554',
    onInfo: '#BFDBFE',
    danger: '#450A0A',
    onDanger: '#FCA5A5',
    controlInactive: '#6B7280',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};

const LIGHT_NEUTRALS = { surface: '#FFFFFF', border: '#E5E7EB', disabled: '#E5E7EB' };

const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, AccentColors>> = {
  green: {
    light: {
      ...LIGHT_NEUTRALS,
      background: '#F6F9F7',
      primary: '#047857',
      primaryBright: '#10B981',
      tint: '#D1FAE5',
      onTint: '#065F46',
    },
    dark: {
      background: '#0B110D',
      surface: '#15201A',
      border: '#273F32',
      disabled: '#23372C',
      primary: '#34D399',
      primaryBright: '#34D399',
      tint: '#064E3B',
      onTint: '#D1FAE5',
    },
  },
  blue: {
    light: {
      ...LIGHT_NEUTRALS,
      background: '#F6F8FB',
      primary: '#1D4ED8',
      primaryBright: '#3B82F6',
      tint: '#DBEAFE',
      onTint: '#1E3A8A',
    },
    dark: {
      background: '#0A0F18',
      surface: '#141C2B',
      border: '#28364F',
      disabled: '#243047',
      primary: '#7DB8FC',
      primaryBright: '#60A5FA',
      tint: '#1E3A8A',
      onTint: '#DBEAFE',
    },
  },
  purple: {
    light: {
      ...LIGHT_NEUTRALS,
      background: '#F8F7FB',
      primary: '#6D28D9',
      primaryBright: '#8B5CF6',
      tint: '#E9E3FE',
      onTint: '#4C1D95',
    },
    dark: {
      background: '#0F0C17',
      surface: '#1C1729',
      border: '#372E4F',
      disabled: '#312947',
      primary: '#C4B5FD',
      primaryBright: '#A78BFA',
      tint: '#43208A',
      onTint: '#EDE9FE',
    },
  },
  orange: {
    light: {
      ...LIGHT_NEUTRALS,
      background: '#FBF8F5',
      primary: '#B43C0B',
      primaryBright: '#F97316',
      tint: '#FFE4C7',
      onTint: '#7C2D12',
    },
    dark: {
      background: '#130E0A',
      surface: '#221A14',
      border: '#433326',
      disabled: '#3B2D22',
      primary: '#FDBA74',
      primaryBright: '#FB923C',
      tint: '#6C2A12',
      onTint: '#FFEDD5',
    },
  },
  pink: {
    light: {
      ...LIGHT_NEUTRALS,
      background: '#FBF7F9',
      primary: '#BE185D',
      primaryBright: '#EC4899',
      tint: '#FCE2F0',
      onTint: '#831843',
    },
    dark: {
      background: '#140B10',
      surface: '#24161D',
      border: '#462B39',
      disabled: '#3E2733',
      primary: '#F9A8D4',
      primaryBright: '#F472B6',
      tint: '#74173D',
      onTint: '#FCE7F3',
    },
  },
};

export const MEMBER_COLORS = [
  '#7C3AED',
  '#2563EB',
  '#DB2777',
  '#C2410C',
  '#0F766E',
  '#A16207',
  '#C026D3',
  '#4D7C0F',
  '#DC2626',
  '#0E7490',
  '#4F46E5',
  '#8D5B3F',
] as const;

export function getThemeColors(colorScheme: ColorScheme, accent: AccentName): ThemeColors {
  return { ...FIXED_COLORS, ...SCHEME_COLORS[colorScheme], ...ACCENT_COLORS[accent][colorScheme] };
}

/** A `colorIndex` of `null` denotes a former member. Indexes past the palette wrap around. */
export function getMemberColor(colorIndex: number | null): string {
  if (colorIndex === null) return FIXED_COLORS.formerMember;
  return MEMBER_COLORS[colorIndex % MEMBER_COLORS.length] ?? FIXED_COLORS.formerMember;
}
