/**
 * The smallest coin or note in common use, in ISO 4217 minor units. CLDR's cash rounding is the start;
 * where inflation has made its unit unpayable, the figure is coarser. An operator can set another.
 */
const CURRENCIES_BY_STEP = {
  5: 'AUD BBD BHD BRL BSD BWP CAD CHF FJD GTQ KWD MYR OMR SGD TTD XCD XPF ZMW',
  10: 'BOB CLP CNY DJF GHS HKD ILS JOD KRW MAD MOP NAD NZD PEN RWF ZAR',
  25: 'AED KMF QAR SAR XAF XOF',
  50: 'BIF DKK EGP MXN NIO TND UAH',
  100:
    'AFN BDT CUP CZK DOP ETB HNL INR JMD KES KGS KPW KZT LKR MKD MUR MZN NOK NPR PHP PKR PYG RSD RUB SEK ' +
    'SYP THB TRY TWD UGX UYU',
  250: 'LYD',
  500: 'ALL AOA DZD GNF GYD HTG HUF',
  1000: 'AMD ARS CRC MNT MWK VND YER',
  5000: 'CDF COP MMK NGN TZS',
  10_000: 'IDR KHR MGA UZS',
  50_000: 'LAK',
  100_000: 'IRR LBP SOS',
  250_000: 'IQD',
};

const steps = new Map(
  Object.entries(CURRENCIES_BY_STEP).flatMap(([step, list]) =>
    list.split(' ').map((currency) => [currency, Number(step)] as const),
  ),
);

/** What fares in a currency are rounded down to, unless the city says otherwise. */
export function defaultFareStep(currency: string): number {
  return steps.get(currency) ?? 1;
}

export function roundDownTo(step: number, amount: number): number {
  return amount - (amount % step);
}
