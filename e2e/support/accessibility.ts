import { AxeBuilder } from '@axe-core/playwright';
import { expect } from 'vitest';
import { photograph } from './browser';

export async function expectAccessible(page, screen: string) {
  // Half-faded text would fail on contrast.
  await page.waitForTimeout(600);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(serious, screen).toEqual([]);
  await photograph(page, screen);
}
