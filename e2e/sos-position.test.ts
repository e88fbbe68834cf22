import { station, tapOn } from '@ride/test-kit/ride-steps';
import { test } from 'vitest';
import { see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

test('the console says how old an SOS’s position is', async () => {
  const { rider, match, open, page } = await openDesk();
  const ride = await match({ method: 'cash' });
  await rider.api.raiseSos({ ...tapOn(ride), position: station, positionAgeMs: 180_000 });
  await open('reports');
  await see(page, /3 minutes before the SOS/);
  await expectUsable(page, 'old-sos-position');
});
