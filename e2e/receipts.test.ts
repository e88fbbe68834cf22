import { expect, test } from 'vitest';
import { addCard } from '@ride/test-kit/cards';
import { appScene } from './support/app-scene';
import { fill, onTop, openTab, press, see } from './support/browser';
import { checkScreen, expectWhole, smallPhone } from './support/screen-check';

test('rider and driver can each follow an unpaid ride to the one that collects it', async () => {
  const { server, rider, driver, page, openAs, finishedRide, matchedRide, finish } = await appScene({
    phone: { viewport: smallPhone },
  });
  const unpaid = await finishedRide({ payment: await addCard(rider, 'failed_capture') });
  await openAs(rider);
  await openTab(page, 'Trips');
  await see(page, 'Not paid');
  await onTop(page.getByText('Not paid')).click();
  await checkScreen(page, 'Receipt unpaid', 'Share receipt');

  await server.advance(5000);
  await page.evaluate(() => localStorage.clear());
  const next = await matchedRide();
  await openAs(driver);
  await see(page, 'Arrived');
  await finish(next);
  await checkScreen(page, 'Receipt with cash to collect', 'Includes €4.50 from an earlier ride');
  await page.reload();
  await see(page, 'Cash to collect');
  expect(await page.getByTestId('receipt-total').innerText()).toBe('€9.00');
  await expectWhole(page.getByTestId('receipt-total'));

  const { api } = await server.operator();
  await api.recordSettlement({ userId: driver.id, direction: 'received', amount: 100, key: 'settlement' });
  await api.refundRide({ rideId: next.id, amount: 150, reason: 'Detour', key: 'a-refund' });
  await press(page, 'Done');
  await press(page, /^Today’s earnings/);
  await checkScreen(page, 'Earnings with cash', 'Time online');
  await see(page, /You owe\s*€0\.34/);
  await page.getByText('Rider’s debt that you took in cash').scrollIntoViewIfNeeded();
  await checkScreen(page, 'Earnings statement', 'Paid by you');

  await page.evaluate(() => localStorage.clear());
  await openAs(rider);
  await openTab(page, 'Trips');
  await checkScreen(page, 'Trips refunded', 'Paid later');
  await onTop(page.getByText(/^€1.50 refunded/)).click();
  await page.getByText('Given back').scrollIntoViewIfNeeded();
  await checkScreen(page, 'Receipt refunded', 'Given back');
  expect((await rider.api.getReceipt({ rideId: unpaid.id })).account.owed).toBe(0);
});

test('a toast covers no field', async () => {
  const { rider, page, openAs } = await appScene({ phone: { viewport: smallPhone } });
  await openAs(rider);
  await openTab(page, 'Account');
  await press(page, /^Edit profile/);
  await fill(page, 'Emergency contact (optional)', '49 171 2345678');
  await checkScreen(page, 'EditProfile understood', 'Read as +49 171 2345678');
  await press(page, 'Save');
  await press(page, /^Edit profile/);
  const bottom = async () => {
    const { y, height } = await page.getByRole('alert').filter({ hasText: 'Profile saved' }).boundingBox();
    return y + height;
  };
  expect(await bottom()).toBeLessThan((await page.getByText(/^Your driver sees your name/).boundingBox()).y);
});
