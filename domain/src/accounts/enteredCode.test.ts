import { enteredCodeSchema } from './enteredCode';

it.each([
  ['abcd-2345-efgh-6789', { type: 'signIn', code: 'ABCD2345EFGH6789' }],
  ['Code: ABCD 2345 EFGH 6789', { type: 'signIn', code: 'ABCD2345EFGH6789' }],
  ['abcd 2345 efgh', { type: 'pairing', code: 'ABCD2345EFGH' }],
  ['https://example.com/pair#code=ABCD2345EFGH', { type: 'pairing', code: 'ABCD2345EFGH' }],
  ['code: k7mpq2xw next week', { type: 'invite', code: 'K7MPQ2XW' }],
  [
    'Join “SUPERMARKETS”: https://example.com/join#code=K7MPQ2XW',
    { type: 'invite', code: 'K7MPQ2XW' },
  ],
])('detects the type of %j', (text, expectedCode) => {
  expect(enteredCodeSchema.parse(text)).toEqual(expectedCode);
});

it.each(['', 'ABCD-2345-EFGH-678'])('rejects %j', text => {
  expect(enteredCodeSchema.safeParse(text).error.issues[0].message).toMatch(/whole code/);
});
