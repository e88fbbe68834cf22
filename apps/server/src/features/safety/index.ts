import { Refusal } from '@ride/contract';
import type { Feature } from '../../core/feature';
import { transact } from '../../database/transact';
import { findRide, lockRide, sideOf } from '../rides/ride-rows';
import type { SafetyDeps } from './deps';
import { clearClosedReports, redactReports } from './erase-reports';
import { findCallRoute, serveCallHook } from './masked-calls';
import { listReports, openReport, setReportStatus } from './reports';
import { locateSos } from './sos-position';
import { openLink, readSharedTrip, revokeLink } from './trip-links';

export const safetyFeature: Feature<SafetyDeps> = {
  routes: {
    async shareTrip(ctx, { rideId }, user) {
      const url = await transact(ctx, async (tx) => openLink(ctx, tx, await lockRide(tx, rideId), user.id));
      if (!url) throw new Refusal('ride_ended');
      return { url };
    },
    async stopSharing(ctx, { rideId }, user) {
      await revokeLink(ctx, rideId, user.id);
      return {};
    },
    getSharedTrip: (ctx, { token }) => readSharedTrip(ctx, token),
    getCallRoute: async (ctx, { rideId }, user) => ({ number: await findCallRoute(ctx, rideId, user.id) }),

    // Taken after the ride's end too: an SOS may have waited for the network.
    raiseSos: (ctx, { rideId, key, position, positionAgeMs }, user) =>
      transact(ctx, async (tx) => {
        const ride = await lockRide(tx, rideId);
        const tripUrl = await openLink(ctx, tx, ride, user.id);
        const sent = position && { ...position, at: ctx.clock.now() - positionAgeMs };
        const reportId = await openReport(ctx, tx, {
          reporterId: user.id,
          rideId,
          key: `sos:${key}`,
          category: 'sos',
          text: '',
          position: await locateSos(ctx, tx.db, ride, user.id, sent),
        });
        return { reportId, tripUrl };
      }),
    async sendReport(ctx, { rideId = null, ...report }, user) {
      if (rideId) sideOf(await findRide(ctx.db, rideId), user.id);
      return {
        reportId: await transact(ctx, (tx) =>
          openReport(ctx, tx, { ...report, rideId, reporterId: user.id }),
        ),
      };
    },

    listReports: (ctx, { status, cursor }) => listReports(ctx.db, status, cursor),
    setReportStatus: (ctx, { reportId, status }, user) => setReportStatus(ctx, user.id, reportId, status),
  },

  http: serveCallHook,
  erase: (_ctx, tx, userId) => clearClosedReports(tx, userId),
  eraseTraces: redactReports,
};
