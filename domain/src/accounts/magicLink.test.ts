import { formatCode } from '../common';
import { magicLinkCodeSchema } from './magicLink';

describe('magicLinkCodeSchema', () => {
  it.each([
    'ABCD2345EFGH6789',
    'abcd-2345-efgh-6789',
    ' ABCD 2345\u00A0EFGH 6789\n',
    'ABCD\u20132345\u2011EFGH\u200B6789',
    'https://example.com/serveLinkPage#code=ABCD2345EFGH6789',
    '<https://example.com/?source=mail&code=ABCD2345EFGH6789&medium=email>',
    'code: abcd2345efgh6789',
    'Or enter this code in the app: ABCD-2345-EFGH-6789\n\nThe code works once',
    'tallystar://sign-in?code=abcd-2345-efgh-6789',
  ])('parses %j', text => {
    expect(magicLinkCodeSchema.parse(text)).toBe('ABCD2345EFGH6789');
  });

  it.each(['', 'ABCD2345EFGH678', 'ABCD2345EFGH67899', 'ABCD2345EFGH678O', 'https://example.com/'])(
    'rejects %j',
    text => {
      expect(magicLinkCodeSchema.safeParse(text).error?.issues[0].message).toBe(
        'Enter the 16-character code from your email.',
      );
    },
  );
});

describe('formatCode', () => {
  it('splits a code into groups of four', () => {
    expect(formatCode('ABCD2345EFGH6789')).toBe('ABCD-2345-EFGH-6789');
  });
});
