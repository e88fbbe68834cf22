import { limits } from '@ride/contract';
import { testCards } from '@ride/server';
import { expect, test } from 'vitest';
import { book, fixAt, payByCard, station, tapOn } from '@ride/test-kit/ride-steps';
import { appScene } from './support/app-scene';
import { choose, fill, onTop, openTab, press, see } from './support/browser';

test('Trips lists the newest first, loads older pages and opens a receipt', async () => {
  const { server, rider, page, openAs, finishedRide } = await appScene();
  await finishedRide({ pickup: { ...station, address: 'Stop 0' } });
  for (let stop = 1; stop <= limits.pageSize; stop++) {
    await server.advance(1);
    const ride = await book(server, rider, { pickup: { ...station, address: `Stop ${stop}` } });
    await rider.api.cancelRide(tapOn(ride));
  }
  await openAs(rider);
  await openTab(page, 'Trips');
  const stops = page.getByText(/^Stop \d+$/);
  await stops.first().waitFor();
  expect((await stops.allInnerTexts()).slice(0, 3)).toEqual(['Stop 20', 'Stop 19', 'Stop 18']);
  await expect
    .poll(async () => {
      await stops.last().evaluate((stop) => stop.scrollIntoView());
      return stops.last().innerText();
    })
    .toBe('Stop 0');
  await press(page, /Stop 0/);
  expect(await page.getByTestId('receipt-total').innerText()).toBe('€4.50');
});

test('each side rates once, can change it for 24 h, and it feeds the average', async () => {
  const { server, rider, driver, page, openAs, finishedRide } = await appScene();
  const { id: rideId } = await finishedRide();
  async function openReceipt(person) {
    await page.goto(`${server.url}/health`);
    await page.evaluate(() => localStorage.clear());
    await openAs(person);
    await openTab(page, 'Trips');
    await press(page, /Salvador-Allende/);
  }

  await openReceipt(driver);
  await choose(page, '3 stars');
  await press(page, 'Send rating');
  await see(page, 'You can change this until');

  await openReceipt(rider);
  await choose(page, '2 stars');
  await fill(page, 'Comment (optional)', 'x'.repeat(limits.commentLength + 1));
  await see(page, '500 of 500');
  await press(page, 'Send rating');
  await see(page, 'You can change this until');
  await choose(page, '5 stars');
  await fill(page, 'Comment (optional)', 'Better on reflection');
  await press(page, 'Update rating');
  await expect
    .poll(() => rider.api.getReceipt({ rideId }))
    .toMatchObject({ rating: { stars: 5, comment: 'Better on reflection' } });
  expect((await driver.api.getAccount()).ratingAvg).toBe(5);

  await server.time.jump(24 * 3600_000 + 1);
  await openReceipt(rider);
  await see(page, 'Your rating');
  await see(page, 'Better on reflection');
  expect(await onTop(page.getByRole('radio', { name: '1 star' })).isDisabled()).toBe(true);
  await press(page, 'Close');
  await openTab(page, 'Account');
  await onTop(page.getByLabel(/^Rated 3(\.0+)? out of 5/)).waitFor();
});

test('a Safety Report from the Receipt names the ride, and one from Account does not', async () => {
  const { server, rider, page, openAs, finishedRide } = await appScene();
  const ride = await finishedRide();
  async function report(category, text) {
    await fill(page, 'What happened?', text);
    await press(page, 'Send report');
    await see(page, 'Choose one.');
    await choose(page, category);
    await press(page, 'Send report');
    await see(page, 'Report sent');
    await press(page, 'Done');
    await server.advance(1);
  }

  await openAs(rider);
  await openTab(page, 'Account');
  await press(page, /^Safety report/);
  await report('Harassment', 'Someone followed me');
  await openTab(page, 'Trips');
  await press(page, /Salvador-Allende/);
  await press(page, 'Report an issue');
  await report('Lost item', 'A red scarf');
  expect((await (await server.operator()).api.listReports({ status: 'open' })).items).toMatchObject([
    { category: 'lost_item', text: 'A red scarf', rideId: ride.id },
    { category: 'harassment', text: 'Someone followed me', rideId: null },
  ]);
});

test('the Wallet adds cards and sets the default, and keeps a card until its hold is released', async () => {
  const { server, rider, page, openAs } = await appScene();
  await openAs(rider);
  await openTab(page, 'Wallet');
  await see(page, 'Pay your driver at the end');
  const [first, second] = testCards.map(({ number }) => number.slice(-4));
  for (const { number } of testCards.slice(0, 2)) {
    const [gateway] = await Promise.all([page.waitForEvent('popup'), press(page, 'Add a card')]);
    await gateway.locator(`button[value="${number}"]`).click();
    await see(page, number.slice(-4));
  }
  const cards = async () => (await rider.api.getWallet()).cards;
  await press(page, new RegExp(`^(?!Delete).*${second}`));
  await expect.poll(async () => (await cards()).find((card) => card.isDefault).last4).toBe(second);

  const cardId = (await cards()).find(({ last4 }) => last4 === first).id;
  const ride = await book(server, rider, { payment: { method: 'card', cardId } });
  await see(page, 'Finding you a car');
  await press(page, 'Back');
  async function deleteFirst() {
    await openTab(page, 'Wallet');
    await press(page, new RegExp(`^Delete .*${first}`));
    await press(page, 'Delete');
  }
  await deleteFirst();
  await see(page, 'This card is held for a ride.');
  expect(await cards()).toHaveLength(2);

  await rider.api.cancelRide(tapOn(ride));
  await server.settle();
  await page.getByText('Back to your ride').waitFor({ state: 'hidden' });
  await deleteFirst();
  await page.getByText(first).waitFor({ state: 'hidden' });
  expect(await cards()).toMatchObject([{ last4: second }]);
});

test('Earnings go by the city’s days on a phone in another zone, and show who owes whom', async () => {
  // Sunday 23:59 in the city, and 14:59 on the phone.
  const startAt = Date.parse('2026-03-08T22:59:00Z');
  const scene = await appScene({ startAt, phone: { timezoneId: 'America/Los_Angeles' } });
  const { server, rider, driver, page, openAs, finishedRide } = scene;
  await finishedRide();
  await openAs(driver);
  await press(page, 'Today’s earnings: €3.83, 1 ride');
  await see(page, /You owe\s*€0\.67/);

  await server.time.jump(120_000);
  await driver.api.goOnline({ fix: fixAt(station) });
  const payment = await payByCard(rider);
  await page.goto(`${server.url}/health`);
  await finishedRide({ payment });
  await finishedRide({ payment });
  await openAs(driver);
  await press(page, 'Today’s earnings: €7.66, 2 rides');
  await see(page, /You are owed\s*€6\.99/);
  await see(page, /Mon,? 9 Mar\s*€7\.66/);
  await press(page, 'Earlier week');
  await see(page, /Sun,? 8 Mar\s*€3\.83/);
  await see(page, /0:01\s*Car · Card\s*€3\.83/);
  await press(page, /23:59.*Car · Cash/);
  await see(page, 'You keep the cash and owe the commission.');
});
