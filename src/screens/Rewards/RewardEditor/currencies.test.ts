import { getLocaleCurrency } from './currencies';

describe('getLocaleCurrency', () => {
  it.each([
    ['en-GB', 'GBP'],
    ['de-DE', 'EUR'],
    ['de-CH', 'CHF'],
    ['zh-Hant-TW', 'TWD'],
    ['en-AU-u-hc-h23', 'AUD'],
    ['en', 'USD'],
  ])('maps %s to %s', (locale, expectedCode) => {
    expect(getLocaleCurrency(locale)).toBe(expectedCode);
  });
});
