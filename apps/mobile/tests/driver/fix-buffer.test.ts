import { fixSchema, limits } from '@ride/contract';

import { fixBuffer, toWireFix } from '@/services/driver/fix-buffer';

const fixAt = (at) => ({ lat: 53.56, lng: 13.26, heading: 90, accuracyM: 5, at });

function bufferOf(count, everyMs) {
  fixBuffer.clear();
  for (let i = 0; i < count; i++) fixBuffer.add(fixAt(i * everyMs));
  return fixBuffer;
}

test('a burst is thinned, and its newest fix is kept', () => {
  expect(
    bufferOf(11, 1000)
      .nextBatch()
      .map(({ at }) => at),
  ).toEqual([0, 3000, 6000, 9000, 10_000]);
});

test('fixes that arrive while a batch is on its way stay in the buffer', () => {
  const buffer = bufferOf(2, 3000);
  const batch = buffer.nextBatch();
  buffer.add(fixAt(6000));
  buffer.confirm(batch);
  expect(buffer.nextBatch()).toEqual([fixAt(6000)]);
});

test('a long backlog is bounded, and leaves oldest first in batches that the server takes', () => {
  const buffer = bufferOf(5000, 3000);
  expect(buffer.batchCount()).toBe(6);
  expect(buffer.nextBatch()).toHaveLength(limits.fixesPerPing);
  expect(buffer.nextBatch()[0].at).toBe(3800 * 3000);
});

test.each([{ accuracyM: null, heading: null }, { accuracyM: 1e9, heading: 360.4 }, { at: 2e12 }, { at: 0 }])(
  'an odd reading still makes a fix that the server takes: %j',
  (odd) => {
    expect(fixSchema.safeParse(toWireFix({ ...fixAt(1e12), ...odd }, 1e12)).success).toBe(true);
  },
);
