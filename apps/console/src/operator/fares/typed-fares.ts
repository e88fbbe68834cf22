import {
  defaultFareStep,
  plainMoney,
  ratesSchema,
  shownUnit,
  type FareFigures,
  type FareTable,
  type Rates,
} from '@ride/contract';
import { z } from 'zod';
import { typedAmount, typedDecimal } from '../typed-values';

export const rateLabels: Record<keyof Rates, string> = {
  base: 'Base fare',
  perKm: 'Per kilometre',
  perMin: 'Per minute',
  minimum: 'Minimum fare',
  cancelFee: 'Cancel fee',
};

export type TypedFares = Record<keyof Rates | 'surgeCap' | 'commission', string>;

export function typedFaresSchema(currency: string): z.ZodType<FareFigures, TypedFares> {
  const rate = typedAmount(currency, 0, ratesSchema.shape.base.maxValue ?? Infinity);
  return z
    .object({
      base: rate,
      perKm: rate,
      perMin: rate,
      minimum: rate,
      cancelFee: rate,
      surgeCap: typedDecimal(1, 5, /[x×]/),
      commission: typedDecimal(0, 100, /%/),
    })
    .transform(({ commission, ...rest }) => ({ ...rest, commissionBp: Math.round(commission * 100) }));
}

export function asTypedFares(table: FareTable): TypedFares {
  const needless = shownUnit(table.currency, defaultFareStep(table.currency)) > 1 ? /\.0+$/ : '';
  const typed = (rate: keyof Rates): string => plainMoney(table[rate], table.currency).replace(needless, '');
  return {
    base: typed('base'),
    perKm: typed('perKm'),
    perMin: typed('perMin'),
    minimum: typed('minimum'),
    cancelFee: typed('cancelFee'),
    surgeCap: String(table.surgeCap),
    commission: String(table.commissionBp / 100),
  };
}
