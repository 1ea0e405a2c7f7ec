import { parseInteger } from './parseInteger';

it.each([
  [' 20 ', 20],
  ['007', 7],
  ['1,000', 1000],
  ['1.000', 1000],
  ['100 000', 100000],
  ['1’000’000', 1000000],
  ['２０', 20],
  ['٢٠', 20],
  ['۱۹', 19],
  ['४५', 45],
  ['১২', 12],
  ['١٬٠٠٠', 1000],
  ['\u200f٢٠\u200e', 20],
])('reads %j as %d', (text, expectedValue) => {
  expect(parseInteger(text)).toBe(expectedValue);
});

it.each(['', 'abc', '2,5', '2.50', '0.500', '1 234,500', '-3', '1e3', '12 stars', '٢٫٥'])(
  'rejects %j',
  text => {
    expect(parseInteger(text)).toBeNaN();
  },
);
