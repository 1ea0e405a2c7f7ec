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
