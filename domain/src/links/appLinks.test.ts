import { buildAppLink, parseAppLink } from './appLinks';

const BASE_URL = 'https://links.example.com';

it.each([
  ['https://links.example.com/join#code=K7MPQ2XW', { type: 'invite', code: 'K7MPQ2XW' }],
  ['https://links.example.com/pair#code=ABCD2345EFGH', { type: 'pairing', code: 'ABCD2345EFGH' }],
  [
    'https://links.example.com/sign-in#code=ABCD2345EFGH6789',
    { type: 'signIn', code: 'ABCD2345EFGH6789' },
  ],
])('builds and parses %s', (url, enteredCode) => {
  expect(buildAppLink(BASE_URL, enteredCode)).toBe(url);
  expect(parseAppLink(BASE_URL, url)).toEqual(enteredCode);
});

it.each([
  'tallystar://join?code=K7MPQ2XW',
  'https://LINKS.example.com/join/#code=k7mpq2xw',
  'https://links.example.com/join?utm_source=chat#code=K7MPQ2XW',
])('reads the invite code of %s', url => {
  expect(parseAppLink(BASE_URL, url)).toEqual({ type: 'invite', code: 'K7MPQ2XW' });
});

it.each([
  'tallystar://sign-in?code=ABCD2345EFGH6789',
  'tallystar://pair?code=ABCD2345EFGH',
  'http://links.example.com/sign-in#code=ABCD2345EFGH6789',
  'https://links.example.com.example.org/sign-in#code=ABCD2345EFGH6789',
  'https://links.example.com/privacy',
])('ignores %s', url => {
  expect(parseAppLink(BASE_URL, url)).toBeNull();
});

it('returns an empty code for a link that lost its fragment', () => {
  expect(parseAppLink(BASE_URL, `${BASE_URL}/join`)).toEqual({ type: 'invite', code: '' });
});
