import { Refusal } from '@ride/contract';
import type { Feature } from '../../core/feature';
import { transact } from '../../database/transact';
import { findRide, lockRide, sideOf } from '../rides/ride-rows';
import type { SafetyDeps } from './deps';
import { clearClosedReports, redactReports } from './erase-reports';
import { findCallRoute, serveCallHook } from './masked-calls';
import { findReport, listAnswers, listReports } from './report-view';
import { answerReport, openReport, setReportStatus } from './reports';
import { raiseSos } from './sos';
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

    raiseSos,
    async sendReport(ctx, { rideId = null, ...report }, user) {
      if (rideId) sideOf(await findRide(ctx.db, rideId), user.id);
      return {
        reportId: await transact(ctx, (tx) =>
          openReport(ctx, tx, { ...report, rideId, reporterId: user.id }),
        ),
      };
    },

    listReports: (ctx, { status, cursor }) => listReports(ctx.db, status, cursor),
    getReport: (ctx, { reportId }) => findReport(ctx.db, reportId),
    setReportStatus,
    answerReport,
    listReportAnswers: async (ctx, _input, user) => ({ answers: await listAnswers(ctx.db, user.id) }),
  },

  http: serveCallHook,
  erase: (_ctx, tx, userId) => clearClosedReports(tx, userId),
  eraseTraces: redactReports,
};
