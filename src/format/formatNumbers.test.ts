/** Loads the module as a device whose default locale is `deviceLocale` would. */
function loadFormatters(deviceLocale) {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((locale = deviceLocale, options) => new NumberFormat(locale, options));
  jest.resetModules();
  return require('./formatNumbers');
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, '0 stars'],
  [1, '1 star'],
  [100_000, '100,000 stars'],
])('formats stars=%d as "%s"', (stars, expectedText) => {
  expect(loadFormatters('en-US').formatStars(stars)).toBe(expectedText);
});

it('uses an irregular plural when one is given', () => {
  expect(loadFormatters('en-US').formatCount(2, 'person', 'people')).toBe('2 people');
});

it.each([
  [20, '+20'],
  [-30, '−30'],
])('formats the signed value %d as "%s"', (value, expectedText) => {
  expect(loadFormatters('en-US').formatSignedNumber(value)).toBe(expectedText);
});

it.each([
  ['5.00', 'USD', 'en-US', '$5'],
  ['2.5', 'USD', 'en-US', '$2.50'],
  ['2.50', 'JPY', 'en-US', '¥2.50'],
  ['1234.50', 'EUR', 'de-DE', '1.234,50\u00A0€'],
])('formats %s %s in locale %s as "%s"', (amount, currency, locale, expectedText) => {
  expect(loadFormatters(locale).formatCash(amount, currency)).toBe(expectedText);
});
