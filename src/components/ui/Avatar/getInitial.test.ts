import { getInitial } from './getInitial';

it.each([
  ['a lower-case name after spaces', '  maya', 'M'],
  ['a combining accent', 'e\u0301mile', 'E\u0301'],
  ['an emoji', '🦊 Fox', '🦊'],
  ['a joined emoji with a skin tone', '👩🏽‍🚀 Noor', '👩🏽‍🚀'],
  ['two flags', '🇩🇪🇫🇷', '🇩🇪'],
  ['an empty name', '', ''],
])('returns the whole first grapheme of %s', (_description, name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
