import {
  fareFiguresSchema,
  isStandardOption,
  type RideOption,
  type RideOptionRecord,
  standardOptions,
  startingFareTable,
  vehicleTypes,
} from '@ride/contract';
import type { Core } from '../../core/core';
import { SharedCache, type SharedCacheDeps } from '../../core/shared-cache';
import type { RideOptionRow } from '../../database/tables/ride-options';

type Deps = SharedCacheDeps & Pick<Core, 'city' | 'db'>;

function toOption({
  names,
  descriptions,
  createdAt: _,
  ...row
}: RideOptionRow): RideOption & { enabled: boolean } {
  const texts = (json: string): Record<string, string> => JSON.parse(json) as Record<string, string>;
  return { ...row, names: texts(names), descriptions: texts(descriptions) };
}

/** Bikes, then cars. Within each the standard option, then the others as they were added. */
export async function readOptions({ city, db }: Pick<Core, 'city' | 'db'>): Promise<RideOptionRecord[]> {
  const { currency } = city.info;
  const rows = await db
    .selectFrom('ride_options')
    .selectAll()
    .orderBy('createdAt')
    .orderBy('optionId')
    .execute();
  // Rates saved for a city with another currency mean nothing here.
  const tables = await db.selectFrom('fare_tables').selectAll().where('currency', '=', currency).execute();
  const saved = rows.map(toOption);
  return vehicleTypes.flatMap((type) => {
    const standard = saved.find(({ optionId }) => optionId === type) ?? {
      ...standardOptions[type],
      enabled: true,
    };
    const added = saved.filter((option) => option.vehicleType === type && option !== standard);
    return [standard, ...added].map((option) => {
      const table = tables.find(({ optionId }) => optionId === option.optionId);
      const figures = table && fareFiguresSchema.parse(table);
      return {
        ...option,
        fares: { ...startingFareTable(type, currency), ...figures, confirmed: Boolean(table) },
      };
    });
  });
}

/** An added option waits for its own fares, or it would be sold at the standard one's starting prices. */
export function isOffered({ optionId, enabled, fares }: RideOptionRecord): boolean {
  return enabled && (fares.confirmed || isStandardOption(optionId));
}

/** The ride options and their fare tables in memory, so that a quote reads none from the database. */
export class RideOptions extends SharedCache<RideOptionRecord[]> {
  constructor(ctx: Deps) {
    super(ctx, 'ride-options', () => readOptions(ctx));
  }

  /** Those that riders can book. */
  get offered(): RideOptionRecord[] {
    return this.value.filter(isOffered);
  }

  get areFaresConfirmed(): boolean {
    return this.value.every(({ enabled, fares }) => fares.confirmed || !enabled);
  }

  find(optionId: string): RideOptionRecord | undefined {
    return this.value.find((option) => option.optionId === optionId);
  }
}

export function toRideOption({ enabled: _, fares: __, ...option }: RideOptionRecord): RideOption {
  return option;
}
