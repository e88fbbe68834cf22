import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { cityMapStyle } from '../src/map-style';

test.each(['light', 'dark'] as const)('the %s style is valid, and needs only our own server', (scheme) => {
  const style = cityMapStyle({ origin: 'https://ride.example.org', scheme });
  expect(validateStyleMin(style)).toEqual([]);
  expect([style.glyphs, style.sprite]).toEqual([undefined, undefined]);
  expect(Object.values(style.sources)).toMatchObject([
    {
      tiles: ['https://ride.example.org/v1/tiles/{z}/{x}/{y}.pbf'],
      attribution: expect.stringContaining('OpenStreetMap'),
    },
  ]);
});
