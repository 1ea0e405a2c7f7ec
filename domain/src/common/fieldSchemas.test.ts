import { buildSingleLineSchema } from './fieldSchemas';

const titleSchema = buildSingleLineSchema(80, 'Enter a title.');

function getErrorMessage(text) {
  return titleSchema.safeParse(text).error.issues[0].message;
}

it.each(['Dishes', '洗碗', 'جلي', '❤️', '👩‍👧', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '-'])('accepts the title %s', title => {
  expect(titleSchema.parse(title)).toBe(title);
});

it.each([
  ['no character', ''],
  ['zero-width spaces', '\u200b \u200b'],
  ['a direction mark', '\u200e'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
  ['the variation selector of a deleted emoji', '\ufe0f'],
  ['a null character', '\u0000'],
])('treats a title with %s as empty', (_, title) => {
  expect(getErrorMessage(title)).toBe('Enter a title.');
});

it.each(['Party \ud83c', '\udf89 Party'])('rejects half of an emoji in %j', title => {
  expect(getErrorMessage(title)).toBe('Remove the broken emoji or symbol.');
});

it('collapses the spaces and line breaks in a title', () => {
  expect(titleSchema.parse(' Clean   the\r\nkitchen ')).toBe('Clean the kitchen');
});

it.each(['Ma\u0000ya', 'Maya\u001b', 'Maya\u0085', '\u202eayaM', 'Ma\u202dya'])(
  'rejects the control character in %j',
  title => {
    expect(getErrorMessage(title)).toBe('This has a hidden character. Clear it and type it again.');
  },
);

it.each(['\u202aMaya\u202c', '\u2068Maya \u2069'])(
  'removes the direction delimiters of %j',
  title => {
    expect(titleSchema.parse(title)).toBe('Maya');
  },
);

it('keeps the zero-width non-joiner of a Persian name', () => {
  expect(titleSchema.parse('علی\u200cرضا')).toBe('علی\u200cرضا');
});
