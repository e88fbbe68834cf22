import { defaultServiceDetails, type ServiceContact, type ServiceDetails } from '@ride/contract';
import type { Core } from '../../core/core';
import { SharedCache, type SharedCacheDeps } from '../../core/shared-cache';
import type { Db } from '../../database/open-database';

export interface Settings extends ServiceDetails {
  /** The number as it was when an operator confirmed it, so that a changed one is asked about again. */
  confirmedEmergencyNumber?: string;
  /** The currency of a service that had rides before booking waited for confirmed fares. */
  startingFaresKeptIn?: string;
  /** In minor units. Empty means the default. */
  driverDebtLimit?: string;
}

export async function readSettings(db: Db): Promise<Settings> {
  const rows = await db.selectFrom('service_settings').selectAll().execute();
  return { ...defaultServiceDetails, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
}

/** What the operator has set about the service, in memory on every server. */
export class ServiceSettings extends SharedCache<Settings> {
  constructor(ctx: SharedCacheDeps & Pick<Core, 'db'>) {
    super(ctx, 'service', () => readSettings(ctx.db));
  }

  get contact(): ServiceContact {
    const { name, supportPhone, supportEmail, settlingUp } = this.value;
    return { name, supportPhone, supportEmail, settlingUp };
  }

  /** The starting figures are euro prices, and in any other currency nobody chose them. */
  startingFaresApply(currency: string): boolean {
    return currency === 'EUR' || currency === this.value.startingFaresKeptIn;
  }

  get details(): ServiceDetails {
    return { ...this.contact, terms: this.value.terms, privacyPolicy: this.value.privacyPolicy };
  }
}

/** Call `refresh` once it is committed. */
export async function saveSettings(trx: Db, changes: Partial<Settings>): Promise<void> {
  await trx
    .insertInto('service_settings')
    .values(Object.entries(changes).map(([name, value]) => ({ name, value })))
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })),
    )
    .execute();
}
