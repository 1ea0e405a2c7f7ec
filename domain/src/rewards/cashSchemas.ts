import * as z from 'zod/mini';
import { normalizeDigits } from '../common';

const MAX_INTEGER_DIGITS = 7;

const NON_NUMERIC_CHARACTER = /[^\d.,'’ ]/;
/** "1,000" is one thousand in London and one in Berlin. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** "2", "2.5", "2,50" or ".50". */
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
/** "1,234.50", "1'234.50" or "1 234". */
const GROUPED_WITH_DECIMAL_POINT = /^([1-9]\d{0,2}(?:(?:,\d{3})+|(?:['’ ]\d{3})+))(?:\.(\d*))?$/;
/** "1.234,50" or "1 234,50". */
const GROUPED_WITH_DECIMAL_COMMA = /^([1-9]\d{0,2}(?:(?:\.\d{3})+|(?:['’ ]\d{3})+))(?:,(\d*))?$/;

type ParseResult = { cashAmount: string } | { message: string };

function parseCashAmount(input: string): ParseResult {
  const text = normalizeDigits(input);
  if (NON_NUMERIC_CHARACTER.test(text)) {
    return { message: 'Enter just the number, like 2.50, with no letters or signs.' };
  }
  if (AMBIGUOUS_AMOUNT.test(text)) {
    const digits = text.replace(/\D/, '');
    return { message: `${text} can be read two ways. Type ${digits}, or use up to 2 decimals.` };
  }

  const match =
    PLAIN_AMOUNT.exec(text) ??
    GROUPED_WITH_DECIMAL_POINT.exec(text) ??
    GROUPED_WITH_DECIMAL_COMMA.exec(text);
  if (!match) {
    return { message: 'Check the spaces, commas and points. Type it like 2.50.' };
  }

  const [, integerText = '', fractionDigits = ''] = match;
  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (fractionDigits.length > 2) {
    return { message: 'Use up to 2 decimals.' };
  }
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return { message: 'Enter an amount below 10 million.' };
  }

  const cashAmount = `${integerDigits}.${fractionDigits.padEnd(2, '0')}`;
  return cashAmount === '0.00' ? { message: 'Enter an amount above 0.' } : { cashAmount };
}

/** Reads a typed amount into a decimal string with two fraction digits, such as "2.50". */
export const cashAmountSchema = z.pipe(
  z.string(),
  z.transform((input: string, context) => {
    const result = parseCashAmount(input);
    if ('message' in result) {
      context.issues.push({ code: 'custom', message: result.message, input });
      return z.NEVER;
    }
    return result.cashAmount;
  }),
);

/** An ISO 4217 code. */
export const currencySchema = z
  .string()
  .check(z.trim(), z.toUpperCase(), z.regex(/^[A-Z]{3}$/, 'Use a 3-letter currency, like EUR.'));
