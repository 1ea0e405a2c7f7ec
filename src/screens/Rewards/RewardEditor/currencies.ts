export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
}

const FALLBACK_CURRENCY_CODE = 'USD';
const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' ');

// Hermes has no Intl.DisplayNames or Intl.supportedValuesOf.
export const CURRENCIES: Currency[] = Object.entries({
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EGP: 'Egyptian pound',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  ISK: 'Icelandic króna',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  KES: 'Kenyan shilling',
  MYR: 'Malaysian ringgit',
  MXN: 'Mexican peso',
  MAD: 'Moroccan dirham',
  TWD: 'New Taiwan dollar',
  NZD: 'New Zealand dollar',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PKR: 'Pakistani rupee',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
  UAH: 'Ukrainian hryvnia',
  VND: 'Vietnamese dong',
}).map(([code, name]) => ({ code, name }));

/** The currency of the region in the BCP 47 tag `locale`, such as GBP for "en-GB". */
export function getLocaleCurrency(locale: string): string {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  if (region && EURO_REGIONS.includes(region)) {
    return 'EUR';
  }
  // The code of a national currency starts with the code of its region.
  return CURRENCIES.find(({ code }) => code.slice(0, 2) === region)?.code ?? FALLBACK_CURRENCY_CODE;
}

export function getDeviceCurrency(): string {
  return getLocaleCurrency(new Intl.NumberFormat().resolvedOptions().locale);
}
