import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { startMoneyScene } from '@ride/test-kit/money';
import { fill, openDevices, photograph, press } from './browser';

export const operatorLogin = { email: 'olga@example.org', password: 'a long enough password' };

const sidewaysOverflow = (page: Page) =>
  page.evaluate(() => document.documentElement.scrollWidth - document.documentElement.clientWidth);

/** Axe finds no fault in either theme, and the page fits a phone. */
export async function expectUsable(page: Page, screen: string) {
  async function check(axe: AxeBuilder, theme: string) {
    // These pages have no frames, so axe needs no second page to merge results in.
    const { violations } = await axe.setLegacyMode().analyze();
    const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
    expect.soft(faults, `${screen}, ${theme}`).toEqual([]);
    await photograph(page, `${screen}-${theme}`);
  }
  const desktop = page.viewportSize()!;
  await check(new AxeBuilder({ page }), 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 390, height: 844 });
  await check(new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']), 'dark');
  expect.soft(await sidewaysOverflow(page), `${screen}, on a phone`).toBe(0);
  await page.setViewportSize(desktop);
  await page.emulateMedia({ colorScheme: 'light' });
}

export async function signInToConsole(page: Page) {
  await fill(page, 'Email', operatorLogin.email);
  await fill(page, 'Password', operatorLogin.password);
  await press(page, 'Sign in');
}

/** The money tests' scene, on a clock that the test moves, with a second operator signed in to the console. */
export async function openDesk() {
  const scene = await startMoneyScene();
  const { server } = scene;
  await server.operator({ ...operatorLogin, name: 'Olga Brandt' });
  await scene.rider.api.saveProfile({ name: 'Mara Keller', phone: scene.rider.details.phone });
  await server.rename(scene.driver, 'Jonas Weber');
  const devices = await openDevices();
  const page = await devices.desktop();
  await page.request.post(`${server.url}/auth/sign-in/email`, { data: operatorLogin });
  const dialog = page.getByRole('dialog');

  return {
    ...scene,
    devices,
    page,
    dialog,
    open: (path: string) => page.goto(`${server.url}/console/${path}`),
    follow: (name: string | RegExp) => page.getByRole('link', { name, exact: true }).first().click(),

    /** Fills in the open dialog, checks it and sends it. */
    async answer(fields: Record<string, string>, confirmation: string) {
      for (const [label, text] of Object.entries(fields)) await fill(page, label, text);
      await expectUsable(page, `dialog-${confirmation.toLowerCase().replaceAll(' ', '-')}`);
      await dialog.getByRole('button', { name: confirmation }).click();
      await dialog.waitFor({ state: 'hidden' });
    },

    /** Each row of a table as one line of text. */
    rowsOf: (table: string) => async () =>
      (await page.getByRole('region', { name: table }).locator('tbody tr').allInnerTexts()).map((row) =>
        row.replace(/\s+/g, ' ').trim(),
      ),

    factOf: (label: string) => () => page.locator(`dt:text-is("${label}") + dd`).first().innerText(),

    /** The newest entries of the action log, oldest first and without their times. */
    async expectLogged(sentences: string[]) {
      await page.getByRole('link', { name: 'Action log' }).click();
      const cells = page.getByRole('region', { name: 'Action log' }).locator('td:last-child');
      const newest = async () =>
        (await cells.allInnerTexts()).slice(0, sentences.length).map((text) => text.replace(/\s+/g, ' '));
      await expect.poll(newest).toEqual(sentences.toReversed());
    },
  };
}
