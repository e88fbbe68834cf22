import { formatMoney, limits, paragraphSchema, readMoney } from '@ride/contract';
import { z } from 'zod';

export const typedNote = z
  .string()
  .refine(
    (text) => paragraphSchema(limits.commentLength).safeParse(text).success,
    `Use ${limits.commentLength} characters or fewer.`,
  );

export const typedReason = typedNote.trim().min(1, 'Give a reason.');

/** Ordinary money, such as `1,50`, read as minor units within a range. */
export function typedAmount(currency: string, least: number, most: number): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const read = readMoney(typed, currency);
    if ('amount' in read && read.amount >= least && read.amount <= most) return read.amount;
    const [from, to] = [least, most].map((amount) => formatMoney(amount, currency, 'en'));
    context.addIssue('problem' in read ? read.problem : `Enter an amount from ${from} to ${to}.`);
    return z.NEVER;
  });
}

/** A number of up to two decimals, with a point or a comma, and perhaps its `sign` before or after it. */
export function typedDecimal(least: number, most: number, sign: RegExp): z.ZodType<number, string> {
  const signAtAnEnd = new RegExp(`^${sign.source}\\s*|\\s*${sign.source}$`, 'i');
  const problem = `Enter a number from ${least} to ${most}, with up to two decimals.`;
  return z
    .string()
    .trim()
    .overwrite((typed) => typed.replace(signAtAnEnd, ''))
    .regex(/^(\d+|\d*[.,]\d{1,2})$/, problem)
    .transform((typed) => parseFloat(typed.replace(',', '.')))
    .pipe(z.number().min(least, problem).max(most, problem));
}
