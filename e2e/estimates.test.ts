import { cash, MINUTE } from '@ride/test-kit/money';
import { expect, test } from 'vitest';
import { see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

test('the Fares page plots each ride’s estimate against its outcome', async () => {
  const desk = await openDesk();
  const { page, factOf } = desk;
  await desk.open('fares');
  await see(page, /^Once rides have been completed/);

  await desk.ride(cash, { takesMs: 4 * MINUTE });
  await desk.ride(cash, { takesMs: 2 * MINUTE });
  await desk.open('fares');
  await see(page, /^The latest 2 completed rides/);
  expect(await factOf('The median trip, against its estimate')()).toMatch(/^\d+% shorter$/);
  expect(await factOf('Fares at the cap')()).toBe('0%');
  const times = page.getByRole('img', { name: /^Trip times against their estimates/ });
  expect(await times.locator('circle title').allTextContents()).toEqual([
    expect.stringMatching(/^Estimated \d+ min, took 2 min$/),
    expect.stringMatching(/^Estimated \d+ min, took 4 min$/),
  ]);
  await times.scrollIntoViewIfNeeded();
  await expectUsable(page, 'fares-with-outcomes');
});
