import { isStandardOption } from '@ride/contract';
import type { Feature } from '../../core/feature';
import type { RideOptionsDeps } from './deps';
import { toRideOption } from './ride-options';
import { saveFares, saveOption } from './save-option';

/** What riders can book, and at which rates. */
export const rideOptionsFeature: Feature<RideOptionsDeps> = {
  routes: {
    listRideOptions: (ctx) => ({ options: ctx.rideOptions.offered.map(toRideOption) }),
    listRideOptionRecords: (ctx) => ({ options: ctx.rideOptions.value }),
    saveRideOption: saveOption,
    saveOptionFares: (ctx, { optionId, ...figures }, user) => saveFares(ctx, optionId, figures, user),

    listFareTables: (ctx) => ({
      tables: ctx.rideOptions.value
        .filter(({ optionId }) => isStandardOption(optionId))
        .map(({ fares }) => fares),
    }),
    saveFareTable: (ctx, { vehicleType, ...figures }, user) => saveFares(ctx, vehicleType, figures, user),
  },

  start: (ctx) => ctx.rideOptions.start(),
};
