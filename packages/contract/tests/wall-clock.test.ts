import fc from 'fast-check';
import { expect, test } from 'vitest';
import { utcOffsetsOf, wallClock } from '../src';

const now = Date.UTC(2027, 0, 10);

test.each([
  'Europe/Kyiv',
  'Asia/Kathmandu',
  'America/Bogota',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'UTC',
])('clocks in %s show what the zone database says, also at each change', (timeZone) => {
  const offsets = utcOffsetsOf(timeZone, now);
  const { format } = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const changes = offsets.slice(1).flatMap(({ from }) => [from - 1, from]);
  const others = fc.sample(fc.integer({ min: Date.UTC(2025, 0, 1), max: Date.UTC(2028, 11, 1) }), {
    seed: 1,
  });
  for (const at of [...changes, ...others])
    expect(wallClock(at, offsets).toISOString().slice(0, 16).replace('T', ' ')).toBe(format(at));
});
