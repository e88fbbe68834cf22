import { daysAfter } from '@ride/contract';
import { screen } from '@testing-library/react-native';

import { meanwhile, phone, tap } from '../support/app';
import { goOnline, onlineSwitch } from './scenes';

test('a driver is warned a month before their licence ends, and can’t go online after it', async () => {
  const driver = await goOnline();
  const endsIn = (days: number, online = true) =>
    meanwhile(() =>
      phone.server.changeDriver(driver.id, {
        online,
        licenceExpiresOn: daysAfter(new Date().toISOString().slice(0, 10), days),
      }),
    );

  await endsIn(40);
  expect(screen.queryByText(/driving licence/)).toBeNull();
  await endsIn(20);
  expect(screen.getByText(/Your driving licence is valid until/)).toBeVisible();
  await endsIn(-2, false);
  expect(screen.getByText(/Your driving licence ran out on/)).toBeVisible();
  await tap('Online');
  expect(onlineSwitch()).not.toBeChecked();
  expect(screen.getByText(/Your driving licence has expired/)).toBeVisible();
});
