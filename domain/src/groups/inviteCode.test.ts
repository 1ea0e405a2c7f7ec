import { CODE_ALPHABET } from '../common/codes';
import { extractInviteCode, inviteCodeSchema } from './inviteCode';

it('has no look-alike characters in the alphabet', () => {
  expect(CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

it.each([
  ['lower case', 'abcd2345'],
  ['spaces', ' ABCD 2345\n'],
  ['a hyphen', 'ABCD-2345'],
  ['an en dash', 'ABCD–2345'],
  ['invisible characters', '\u200bABCD\u00a02345'],
  ['full-width characters', 'ＡＢＣＤ２３４５'],
])('reads a code typed with %s', (_, text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ABCD2345');
});

it.each([
  [' - ', 'Enter the invite code.'],
  ['ABCD234', 'An invite code has 8 characters.'],
  ['ABCD23456', 'An invite code has 8 characters.'],
  ['ABCD_2345', 'An invite code has only the letters A to Z and numbers.'],
  ['abcd234o', 'Invite codes never use 0, 1, I, L or O. Check those characters.'],
])('names the cause for "%s"', (text, expectedMessage) => {
  expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

it('extracts the code from an invitation whose group name looks like a code', () => {
  expect(extractInviteCode('Join “TEACHERS” on Tallystar with ABCD2345.')).toBe('ABCD2345');
});

it.each([
  ['code: k7mpq2xw', 'K7MPQ2XW'],
  ['Code: K7MP-Q2XW', 'K7MPQ2XW'],
  ['the code is k7mp q2xw, see you', 'K7MPQ2XW'],
  ['K7MPQ2XW by THURSDAY', 'K7MPQ2XW'],
  ['K7MP Q2XW by THURSDAY', 'K7MPQ2XW'],
  ['KHMPQZXW by THURSDAY', 'KHMPQZXW'],
  ['Join TEACHERS with KHMP-QZXW by THURSDAY', 'KHMPQZXW'],
  ['Open the app, tap Join by code and enter K7MPQ2XW by THURSDAY', 'K7MPQ2XW'],
  ['Join “TEAM2345” on Tallystar! Tap Join by code and enter KHMPQZXW by THURSDAY', 'KHMPQZXW'],
  ['Enter the code THURSDAY: K7MP-Q2XW', 'K7MPQ2XW'],
  ['Enter the code Thursday night: KHMPQZXW', 'KHMPQZXW'],
  ["Enter the code THURSDAY, it's K7MP-Q2XW", 'K7MPQ2XW'],
  ['Enter the code KHMPQZXW or call 2345-6789', 'KHMPQZXW'],
  ['https://example.com/join#code=K7MPQ2XW', 'K7MPQ2XW'],
])('reads the code in %j', (text, expectedCode) => {
  expect(inviteCodeSchema.parse(text)).toBe(expectedCode);
});

it('does not shorten text of nine characters to a code', () => {
  expect(extractInviteCode('ABCD23456')).toBe('ABCD23456');
});
