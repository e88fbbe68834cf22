import { Refusal } from '@ride/contract';
import { changeRide } from './fake-ride-views';
import type { FakeHandlers, FakeState } from './fake-state';
import { ownRide } from './fake-trip';

function fileReport(
  state: FakeState,
  report: Omit<FakeState['reports'][number], 'id'>,
): { reportId: string } {
  const id = state.newId('report');
  state.reports.push({ id, ...report });
  return { reportId: id };
}

export const fakeSafety: FakeHandlers<
  'shareTrip' | 'stopSharing' | 'getCallRoute' | 'raiseSos' | 'sendReport' | 'listReportAnswers'
> = {
  shareTrip(state, { rideId }, user) {
    const held = ownRide(state, rideId, user);
    const url = held.sharedBy.get(user.account.id) ?? `https://rides.example/trip/${state.newId('link')}`;
    held.sharedBy.set(user.account.id, url);
    changeRide(state, held, {});
    return { url };
  },
  stopSharing(state, { rideId }, user) {
    const held = ownRide(state, rideId, user);
    held.sharedBy.delete(user.account.id);
    changeRide(state, held, {});
    return {};
  },
  getCallRoute(state, { rideId }, user) {
    ownRide(state, rideId, user);
    if (!state.maskedNumber) throw new Refusal('call_unavailable');
    return { number: state.maskedNumber };
  },
  raiseSos: (state, { rideId }, user) => ({
    tripUrl: fakeSafety.shareTrip(state, { rideId }, user).url,
    ...fileReport(state, { rideId, reporterId: user.account.id, category: 'sos', text: '' }),
  }),
  sendReport: (state, { rideId, category, text }, { account }) =>
    fileReport(state, { rideId, reporterId: account.id, category, text }),
  listReportAnswers: (state, _input, { account }) => ({
    answers: state.reports.flatMap(({ reporterId, answer, rideId = null, ...report }) =>
      answer && reporterId === account.id ? { ...report, rideId, answer, answeredAt: state.clock.now() } : [],
    ),
  }),
};
