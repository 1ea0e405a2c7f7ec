// Hermes has no Intl.Segmenter. This matches a flag, or one code point followed by any combining
// accents, variation selectors, keycaps, skin tones and code points attached by a zero-width joiner.
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036F]|\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

export function getInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name.trim())?.[0].toUpperCase() ?? '';
}
