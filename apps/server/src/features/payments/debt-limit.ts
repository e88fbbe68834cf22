import { debtLevel, type DebtLimit, type Earnings, NO_SURGE_BP, priceTrip, tariffOf } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { PaymentsDeps } from './deps';

/** The default is counted in fares, so that it suits any currency: at 15%, the commission on some 65 trips. */
const DEFAULT_IN_FARES = 10;
const TYPICAL_TRIP = { distanceM: 5000, durationS: 720 };

type Deps = Pick<PaymentsDeps, 'rideOptions' | 'service'>;

export function readDebtLimit({ rideOptions, service }: Deps): DebtLimit {
  const chosen = Number(service.value.driverDebtLimit);
  if (chosen > 0) return { amount: chosen, isDefault: false };
  const typicalFares = rideOptions.offered.map(
    ({ fares }) => priceTrip(tariffOf(fares, fares.currency, 1), TYPICAL_TRIP, NO_SURGE_BP).total,
  );
  const amount = Number((DEFAULT_IN_FARES * Math.max(0, ...typicalFares)).toPrecision(2));
  return { amount: amount || null, isDefault: true };
}

const selectDebt = precompiled((db, { driverId }: Placeholders<{ driverId: string }>) =>
  db
    .selectFrom('balances')
    .select(['amount', 'exemptDebt'])
    .where('account', '=', 'driver')
    .where('userId', '=', driverId),
);

export async function readDebt(
  ctx: Deps,
  db: Db,
  driverId: string,
): Promise<Pick<Earnings, 'balance' | 'debtLimit'>> {
  const [{ amount: balance, exemptDebt } = { amount: 0, exemptDebt: 0 }] = await selectDebt(db, { driverId });
  const limit = readDebtLimit(ctx).amount;
  return { balance, debtLimit: limit && limit + exemptDebt };
}

export async function mayTakeCash(ctx: Deps, db: Db, driverId: string): Promise<boolean> {
  return debtLevel(await readDebt(ctx, db, driverId)) !== 'reached';
}

/** After a settlement: debt from before the limit that has been paid off is exempt no longer. */
export async function shrinkExemptDebt(db: Db, driverId: string): Promise<void> {
  const [{ amount, exemptDebt }] = await selectDebt(db, { driverId });
  await db
    .updateTable('balances')
    .set({ exemptDebt: Math.min(exemptDebt, Math.max(0, -amount)) })
    .where('account', '=', 'driver')
    .where('userId', '=', driverId)
    .execute();
}
