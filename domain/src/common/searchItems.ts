const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// iOS types a curly apostrophe where Android types a straight one.
const APOSTROPHES = /['‘’]/g;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { Æ: 'AE', Đ: 'D', Ł: 'L', Ø: 'O', Œ: 'OE' };

/** Converts to upper case, which also maps ß to SS and the dotless ı to I. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(APOSTROPHES, '')
    .replace(/[ÆĐŁØŒ]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** The items whose text has every word of `query`, ignoring case and accents. */
export function searchItems<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeSearchText(getText(item));
    return words.every(word => text.includes(word));
  });
}
