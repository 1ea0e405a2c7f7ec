import { cashAmountSchema, currencySchema } from './cashSchemas';

describe('cashAmountSchema', () => {
  it.each([
    ['2,50', '2.50'],
    ['2.50', '2.50'],
    [' 2.5 ', '2.50'],
    ['２．５０', '2.50'],
    ['٢٫٥٠', '2.50'],
    ['۱٬۲۳۴٫۵', '1234.50'],
    ['२.५०', '2.50'],
    ['5', '5.00'],
    ['5.', '5.00'],
    ['.5', '0.50'],
    ['007', '7.00'],
    ['0,01', '0.01'],
    ['1000', '1000.00'],
    ['1 000', '1000.00'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1\u202f234,50', '1234.50'],
    ['1’234.50', '1234.50'],
    ['1.000.000', '1000000.00'],
    ['9999999.99', '9999999.99'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(cashAmountSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['1,000', '1,000 can be read two ways. Type 1000'],
    ['2.505', 'two ways'],
    ['0.505', 'up to 2 decimals'],
    ['1234,567', 'up to 2 decimals'],
    ['1 234,500', 'up to 2 decimals'],
    ['1 234.500', 'up to 2 decimals'],
    ['', 'above 0'],
    ['0,00', 'above 0'],
    ['-5', 'just the number'],
    ['$5', 'just the number'],
    ['abc', 'just the number'],
    ['1e3', 'just the number'],
    ['1,2,3', 'commas and points'],
    ['2..50', 'commas and points'],
    ['1,234,50', 'commas and points'],
    ['2 50', 'commas and points'],
    ['10000000', 'below 10 million'],
  ])('rejects "%s" with a message that says "%s"', (text, expectedMessage) => {
    expect(cashAmountSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
  });
});

describe('currencySchema', () => {
  it('reads " eur " as EUR', () => {
    expect(currencySchema.parse(' eur ')).toBe('EUR');
  });

  it.each(['€', 'EURO', ''])('rejects "%s"', text => {
    expect(currencySchema.safeParse(text).success).toBe(false);
  });
});
