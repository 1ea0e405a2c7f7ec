import { ACCENT_NAMES, getMemberColor, getThemeColors, MEMBER_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const PAGE_TEXT_TOKENS = [
  'text',
  'textSecondary',
  'primary',
  'onTint',
  'onWarning',
  'onInfo',
  'onDanger',
];

const TEXT_TOKENS_BY_BACKGROUND = {
  background: PAGE_TEXT_TOKENS,
  surface: PAGE_TEXT_TOKENS,
  border: ['text'],
  disabled: ['textSecondary'],
  primary: ['onPrimary'],
  tint: ['onTint', 'primary', 'text'],
  warning: ['onWarning'],
  info: ['onInfo'],
  danger: ['onDanger'],
  onDanger: ['onPrimary'],
  countBadge: ['onSolid'],
  formerMember: ['onSolid'],
  photoBackground: ['onSolid'],
};

/** Parses "#RRGGBB" or "rgba(r, g, b, a)". */
function parseChannels(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map(hex => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);
}

function blendColors(translucentColor, backgroundColor) {
  const overlay = parseChannels(translucentColor);
  const alpha = overlay[3];
  const channels = parseChannels(backgroundColor).map(
    (channel, index) => overlay[index] * alpha + channel * (1 - alpha),
  );
  return `rgba(${channels.join(', ')}, 1)`;
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map(channel => channel / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundColor) {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s color scheme', colorScheme => {
  it.each(ACCENT_NAMES)('has 4.5:1 text contrast on opaque backgrounds with accent %s', accent => {
    const colors = getThemeColors(colorScheme, accent);

    const failingPairs = Object.entries(TEXT_TOKENS_BY_BACKGROUND)
      .flatMap(([backgroundToken, textTokens]) =>
        textTokens.map(textToken => ({
          textToken,
          backgroundToken,
          ratio: getContrastRatio(colors[textToken], colors[backgroundToken]),
        })),
      )
      .filter(pair => pair.ratio < MIN_CONTRAST_RATIO);

    expect(failingPairs).toEqual([]);
  });

  it.each(ACCENT_NAMES)('has 4.5:1 text contrast on tintSurface with accent %s', accent => {
    const { onTint, tint, tintSurface } = getThemeColors(colorScheme, accent);

    expect(getContrastRatio(onTint, blendColors(tintSurface, tint))).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

describe('member colors', () => {
  it.each(MEMBER_COLORS)('has 4.5:1 contrast for a white initial on %s', memberColor => {
    expect(getContrastRatio('#FFFFFF', memberColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it('gives the first 12 members distinct colors', () => {
    const colors = Array.from({ length: 12 }, (_, colorIndex) => getMemberColor(colorIndex));

    expect(new Set(colors).size).toBe(12);
  });

  it('repeats the palette from colorIndex 12', () => {
    expect(getMemberColor(12)).toBe(getMemberColor(0));
  });
});
