import { heavyPhotos } from '@ride/test-kit/heavy-photos';
import { refused } from '@ride/test-kit/ride-steps';
import { startTestServer } from '@ride/test-kit/test-server';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

const blobOf = async (photo) => new Blob([await photo.toBuffer()]);

test.each(Object.entries(heavyPhotos.refused))('four at once are refused undecoded: %s', async (_, make) => {
  const { api } = await (await startTestServer()).rider();
  const photo = await blobOf(make());
  const decoding = vi.spyOn(sharp.prototype, 'toBuffer');
  await Promise.all(
    Array.from({ length: 4 }, () =>
      expect(api.uploadPhoto('licence', photo)).rejects.toMatchObject(refused('photo_too_large')),
    ),
  );
  expect(decoding).not.toHaveBeenCalled();
  decoding.mockRestore();
});

test('interlaced photos of a usual size are taken, and decoded one at a time', async () => {
  const { api } = await (await startTestServer()).rider();
  const create = { width: 2400, height: 1800, channels: 3, background: 'grey' } as const;
  const photo = await blobOf(sharp({ create }).png({ progressive: true }));
  const { toBuffer } = sharp.prototype;
  const atOnce = [];
  let running = 0;
  const decoding = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function () {
    atOnce.push(++running);
    return toBuffer.call(this).finally(() => running--);
  });
  await Promise.all(Array.from({ length: 4 }, () => api.uploadPhoto('licence', photo)));
  decoding.mockRestore();
  expect(atOnce).toEqual([1, 1, 1, 1]);
});
