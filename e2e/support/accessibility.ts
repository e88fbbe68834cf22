import { AxeBuilder } from '@axe-core/playwright';
import { expect } from 'vitest';
import { photograph } from './browser';

/** Half-faded text would fail on contrast. */
function untilStill(page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
}

export async function expectAccessible(page, screen: string) {
  await untilStill(page);
  // Loading axe takes longer than running it, so a page that has it already runs it in place.
  const axe = (await page.evaluate(() => 'axe' in window))
    ? new AxeBuilder({ page, axeSource: ';' }).setLegacyMode()
    : new AxeBuilder({ page });
  const { violations } = await axe.options({ resultTypes: ['violations'] }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
  expect.soft(serious, screen).toEqual([]);
  await photograph(page, screen);
}
