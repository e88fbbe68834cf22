import { openBundledCity } from '@ride/city';
import { expect, test } from 'vitest';
import { appScene } from './support/app-scene';
import { fill, openTab, press, see } from './support/browser';
import { password } from './support/people';
import { smallPhone } from './support/screen-check';

test('in pesos, the console warns of the starting fares, and a receipt’s amount stays on one line', async () => {
  const bundled = await openBundledCity();
  const city = { ...bundled, info: { ...bundled.info, currency: 'COP' } };
  const scene = await appScene({ city, phone: { viewport: smallPhone } });
  const { server, page } = scene;

  const { details } = await server.operator({ password });
  await page.goto(`${server.url}/console/fares`);
  await fill(page, 'Email', details.email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
  await see(page, 'These figures suit euros. Nobody can book Car');
  await fill(page, 'Minimum fare (COP)', '25000');
  await press(page, 'Confirm Car fares');
  await see(page, /^Saved$/);

  await scene.finishedRide({ vehicleType: 'car' });
  await scene.openAs(scene.rider);
  await openTab(page, 'Trips');
  await press(page, /25,000/);
  const { height } = await page.getByTestId('receipt-total').boundingBox();
  expect(height).toBeLessThan(50);
});
