import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { pass, restartApp, tap } from '../support/app';
import { enterPin, euros, matchedRide, metresPerStep, uncutFare, wrongFor } from './scenes';

const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 6);

const plans = fc.record({
  method: fc.constantFrom('card', 'cash'),
  // One after another from the tap on Arrived. After the last, the link stays up.
  spells: fc.array(
    fc.record({
      state: fc.constantFrom('cut', 'hanging', 'losing-replies', 'up'),
      seconds: fc.constantFrom(4, 20, 60, 110, 130, 200),
      restart: fc.boolean(),
    }),
    { minLength: 3, maxLength: 6 },
  ),
  wrongPins: fc.constantFrom(0, 0, 1, 2, 3),
  /** How many fixes pass between two looks at the phone. */
  looksEvery: fc.constantFrom(1, 10, 40),
  tapsTwice: fc.boolean(),
});

const isOffered = (name) => screen.queryByRole('button', { name, disabled: false, busy: false }) !== null;

let fare: number;
let flagged = 0;
beforeEach(async () => void (fare ??= await uncutFare()));

test.each(
  fc.sample(plans, { seed, numRuns, unbiased: true }).map((plan) => [JSON.stringify(plan), plan] as const),
)(
  'the fare is that of the trip, and is all paid or owed: %s',
  async (_, { method, spells, wrongPins, looksEvery, tapsTwice }) => {
    const trip = await matchedRide('driver', method);
    const ahead = [...spells, { state: 'up', seconds: Infinity, restart: false } as const];
    let spellEndsAt = 0;
    let pinsTyped = 0;
    let cashTaken: string | undefined;

    async function step(metres: number) {
      if (trip.now() >= spellEndsAt) {
        const { state, seconds, restart } = ahead.shift()!;
        spellEndsAt = trip.now() + seconds * 1000;
        await trip.setLink(state);
        if (restart) await restartApp();
      }
      await trip.step(metres);
      cashTaken ??= screen.queryByTestId('offline-cash')?.props.children;
    }

    async function press(name: string) {
      await tap(name);
      if (tapsTwice && screen.queryByLabelText(name)) await tap(name);
    }

    /** The driver does what the screen asks, as far as the trip has come. */
    async function followScreen(isAtEnd: boolean) {
      if (isOffered('Arrived')) await press('Arrived');
      if (isOffered('Start trip'))
        await enterPin(pinsTyped++ < wrongPins ? wrongFor(trip.ride.pin) : trip.ride.pin);
      if (isAtEnd && isOffered('Complete trip')) await press('Complete trip');
    }

    const hasTappedComplete = () => screen.queryByText(/^Pending: .*Complete|^Receipt$/) !== null;

    do {
      await step(0);
      await followScreen(false);
    } while (!screen.queryByLabelText('Complete trip'));
    for (let fixes = 1; !trip.isThere(); fixes++) {
      await step(metresPerStep);
      if (fixes % looksEvery === 0) await followScreen(false);
    }
    for (await followScreen(true); !hasTappedComplete(); await followScreen(true)) await step(0);
    for (let fixes = 1; !screen.queryByText('Receipt'); fixes++) {
      expect(fixes).toBeLessThan(500);
      await step(-metresPerStep);
      if (fixes % looksEvery === 0) await followScreen(true);
    }
    await trip.setLink('up');
    await pass(15_000);

    const { ride, final, payment, account } = await trip.receipt();
    const flags = await trip.flags();
    if (flags.length > 0) flagged++;
    else expect(Math.abs(final!.total - fare) / fare).toBeLessThanOrEqual(0.03);
    const { credit, balanceDue } = await trip.rider.api.getWallet();
    expect(payment!.charged + payment!.paidInCash + balanceDue - credit).toBe(final!.total);
    expect(account).toMatchObject({
      total: payment!.charged + payment!.paidInCash + balanceDue,
      cost: final!.total,
      owed: balanceDue,
    });
    if (method === 'cash') expect(euros(payment!.paidInCash)).toBe(cashTaken ?? euros(ride.finalFare));
    expect(trip.findMoneyFaults()).toEqual([]);
    if (process.env.RUNS) process.stdout.write(`fare ${final!.total} of ${fare}, flags: ${flags}\n`);
  },
);

test('a flag is the exception', () => expect(flagged).toBeLessThanOrEqual(numRuns / 3));
