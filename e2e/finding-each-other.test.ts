import { expect, test } from 'vitest';
import { choose, fill, onTop, openDevices, photograph, press, see } from './support/browser';
import { pickup, readyDriver, readyRider } from './support/ready-people';
import { startService } from './support/service';

/** The browser really plays the sound. This keeps hold of its element, and writes the vibrations down. */
function listenToPhone() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.ring = this;
    return play.call(this);
  };
  window.vibrations = [];
  navigator.vibrate = (pattern) => window.vibrations.push([pattern].flat().reduce((sum, ms) => sum + ms));
}

test('a request rings, its note arrives, and messages cross a cut link once and in order', async () => {
  const server = await startService();
  const devices = await openDevices();
  const [rider, driver] = [await readyRider(server), await readyDriver(server)];
  const driverPhone = await devices.phoneAt(pickup, { map: false, locale: 'de-DE' });
  await driverPhone.addInitScript(listenToPhone);
  driver.page = await driver.open(driverPhone);
  rider.page = await rider.open(await devices.phoneAt(pickup, { map: false }));
  await driver.page.getByRole('switch', { name: 'Online' }).click();

  await press(rider.page, 'Where to?');
  await fill(rider.page, 'Drop-off', 'Lindetalcenter');
  await rider.page
    .getByRole('button', { name: /^\W*Lindetal/ })
    .first()
    .click();
  await choose(rider.page, /^Car/);
  await press(rider.page, 'Add a note');
  await fill(rider.page, 'How to find you', 'North gate, <b>red</b> jacket');
  await press(rider.page, 'Done');
  await press(rider.page, /^Book car/);

  const ring = () =>
    driver.page.evaluate(
      () => window.ring && { seconds: ring.duration, isPlaying: !ring.paused && ring.currentTime > 0 },
    );
  await expect.poll(ring).toEqual({ seconds: 20, isPlaying: true });
  const vibrations = () => driver.page.evaluate(() => window.vibrations);
  expect((await vibrations()).at(-1)).toBe(20_000);
  expect(await driver.page.getByText(/North gate/).count()).toBe(0);
  await press(driver.page, 'Annehmen');
  await see(driver.page, 'North gate, <b>red</b> jacket');
  expect(await ring()).toMatchObject({ isPlaying: false });
  expect((await vibrations()).join()).toContain('20000,0');

  await press(rider.page, 'Call');
  await see(rider.page, 'Call unavailable');
  await press(driver.page, 'Nachricht');
  await rider.page.context().setOffline(true);
  // The browser's offline switch may leave an open socket alone.
  for (const peer of server.ctx.realtime.peersOf(rider.id)) peer.close();
  await rider.page.getByTestId('offline-banner').waitFor();
  await press(driver.page, 'Wo bist du?');
  await see(driver.page, /Gesendet$/);
  await fill(rider.page, 'Your message', 'Ring me on 0151 12340003');
  await onTop(rider.page.getByLabel('Your message')).press('Enter');
  await press(rider.page, 'I’m coming now');
  await expect.poll(() => rider.page.getByText(/Not sent yet$/).count()).toBe(2);
  await rider.page.context().setOffline(false);

  const conversationOn = async (page) =>
    (await page.getByTestId('message').allInnerTexts()).map((text) => text.replace(/\s+\d\d?:\d\d/, ''));
  await expect
    .poll(() => conversationOn(rider.page))
    .toEqual(['Where are you?', 'Ring me on ••• · Seen', 'I’m coming now · Seen']);
  await expect
    .poll(() => conversationOn(driver.page))
    .toEqual(['Wo bist du? · Gesehen', 'Ring me on •••', 'Ich komme gleich']);
  await photograph(driver.page, 'messages');
  expect(devices.crashes).toEqual([]);
});
