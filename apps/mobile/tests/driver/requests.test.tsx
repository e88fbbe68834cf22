import { Unreachable } from '@ride/client';
import { formatMoney, shifted, splitFare } from '@ride/contract';
import { screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';

import { launchApp, meanwhile, moveTo, pass, phone, restartApp, setNetwork, tap } from '../support/app';
import { book, button, callsOf, card, dropoff, goOnline, notified, onlineSwitch, pickup } from './scenes';

const countdown = () => screen.getByRole('timer');
const euros = (cents) => formatMoney(cents, 'EUR', 'en');

describe('the request card', () => {
  test('AC3 an idle car driver 2 km away sees a request card with a 20 s countdown', async () => {
    await goOnline();
    const { ride } = await book();

    const shown = within(card()!);
    const fare = ride().estimate.total;
    expect(countdown()).toHaveTextContent('20');
    for (const text of [/2\.0 km away/, pickup.address, dropoff.address, 'Car', 'Cash', '4.8'])
      expect(shown.getByText(text)).toBeVisible();
    expect(shown.getByText(euros(splitFare(fare, 1500).payout))).toBeVisible();
    expect(shown.getByText(`Your payout · Fare ${euros(fare)}`)).toBeVisible();
    expect(notified()).toContain('New ride request');
    expect(Haptics.notificationAsync).toHaveBeenCalled();

    await tap('Accept');
    expect(ride().status).toBe('matched');
    expect(button('Arrived')).toBeEnabled();
  });

  test('AC4 an offer ignored for 20 s expires, and the ride goes to the next driver', async () => {
    await goOnline();
    const next = phone.server.addDriver({ onlineAt: shifted(pickup, 3000, 0) });
    const { rideId } = await book();

    await pass(19_000);
    expect(countdown()).toHaveTextContent('1');
    expect((await next.api.getSnapshot()).offer).toBeNull();

    await pass(1000);
    expect(card()).toBeNull();
    expect(screen.getByText('The request ran out of time.')).toBeOnTheScreen();
    expect((await next.api.getSnapshot()).offer).toMatchObject({ rideId });
  });

  test.each([
    ['10 minutes fast', 600_000, 0],
    ['10 minutes slow', -600_000, 0],
    ['changed mid-offer', 0, 600_000],
  ])("the countdown starts at 20 and runs evenly with the phone's clock %s", async (_, wrongBy, jump) => {
    jest.setSystemTime(Date.now() + wrongBy);
    await goOnline();
    await book();
    await pass(200);
    for (let seconds = 20; seconds > 0; seconds--) {
      expect(countdown()).toHaveTextContent(String(seconds));
      if (seconds === 12) jest.setSystemTime(Date.now() + jump);
      await pass(1000);
    }
    expect(card()).toBeNull();
  });

  test('declining passes the ride on at once', async () => {
    await goOnline();
    const next = phone.server.addDriver({ onlineAt: shifted(pickup, 3000, 0) });
    const { rideId } = await book();
    await tap('Decline');
    expect(card()).toBeNull();
    expect((await next.api.getSnapshot()).offer).toMatchObject({ rideId });
  });

  test('it leaves when the rider cancels', async () => {
    await goOnline();
    await (await book()).cancel();
    expect(card()).toBeNull();
    expect(screen.getByText('The rider cancelled that request.')).toBeOnTheScreen();
  });

  test('accepting a ride that was cancelled unheard is refused, and the card leaves', async () => {
    await goOnline();
    const { cancel, ride } = await book();
    phone.server.sockets.at(-1)!.swallowing = true;
    await cancel();
    await tap('Accept');
    expect(card()).toBeNull();
    expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
    expect(ride().status).toBe('cancelled');
    expect(onlineSwitch()).toBeChecked();
  });

  test('an Accept whose reply is lost still leads to the trip', async () => {
    await goOnline();
    await book();
    phone.server.sockets.at(-1)!.swallowing = true;
    phone.server.interceptNext('acceptOffer', (serve) => {
      serve();
      throw new Unreachable();
    });
    await tap('Accept');
    expect(button('Arrived')).toBeEnabled();
    expect(screen.queryByText(/We can’t reach the service/)).toBeNull();
  });

  test('an Accept that never arrived says so, and can be tapped again', async () => {
    await goOnline();
    await book();
    phone.server.interceptNext('acceptOffer', () => {
      throw new Unreachable();
    });
    await tap('Accept');
    expect(screen.getByText(/We can’t reach the service/)).toBeOnTheScreen();
    await pass(1000);
    await tap('Accept');
    expect(button('Arrived')).toBeEnabled();
  });

  test('offline it cannot be accepted, and still leaves on time', async () => {
    await goOnline();
    await book();
    await setNetwork('down');
    expect(button('Accept')).toBeDisabled();
    await pass(20_000);
    expect(card()).toBeNull();
  });

  test('it comes back after a restart with the time that is left', async () => {
    await goOnline();
    await book();
    await pass(8000);
    await restartApp();
    expect(countdown()).toHaveTextContent('12');
  });

  test('on another tab, a strip leads to it', async () => {
    await goOnline();
    await tap('Trips');
    await book();
    await tap(/^New request · €/);
    expect(button('Accept')).toBeVisible();
  });
});

describe('going online', () => {
  test('AC10 a pending driver who toggles Online is refused with "Awaiting verification"', async () => {
    const driver = phone.server.addDriver({ status: 'pending' });
    await launchApp(driver);
    expect(screen.queryByText('Awaiting verification')).toBeNull();

    await tap('Online');
    expect(screen.getByText('Awaiting verification')).toBeVisible();
    expect(onlineSwitch()).not.toBeChecked();
    expect(driver.user.driver!.online).toBe(false);

    await meanwhile(() => phone.server.changeDriver(driver.id, { status: 'approved' }));
    await pass(50);
    expect(screen.queryByText('Awaiting verification')).toBeNull();
    await tap('Online');
    expect(onlineSwitch()).toBeChecked();
  });

  test('denied location blocks it, with a link to settings', async () => {
    phone.locationAccess = 'denied';
    await launchApp(phone.server.addDriver());
    await tap('Online');
    expect(callsOf('goOnline')).toEqual([]);
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('with no fix it says so, and works once there is one', async () => {
    phone.position = null;
    await launchApp(phone.server.addDriver());
    await tap('Online');
    await pass(10_000);
    expect(screen.getByText(/can’t find your position/)).toBeVisible();
    await moveTo(pickup);
    await tap('Online');
    expect(onlineSwitch()).toBeChecked();
  });

  test('a driver who was set offline for silence is told why', async () => {
    await goOnline();
    await setNetwork('down');
    expect(screen.getByText('No connection')).toBeVisible();
    await pass(61_000);
    await setNetwork('up');
    expect(onlineSwitch()).not.toBeChecked();
    expect(screen.getByText(/sent nothing for a minute/)).toBeVisible();
    expect(notified()).toContain('You were set offline');
  });

  test('a suspension shows at once with its reason, and refuses the switch', async () => {
    const driver = await goOnline();
    await meanwhile(() =>
      phone.server.changeDriver(driver.id, {
        status: 'suspended',
        online: false,
        offlineReason: 'suspended',
        rejectReason: 'No insurance',
      }),
    );
    expect(screen.getByText('Reason: No insurance')).toBeVisible();
    await tap('Online');
    expect(onlineSwitch()).not.toBeChecked();
    expect(screen.getByText(/suspended\. Please contact/)).toBeVisible();
  });

  test('switching to rider mode takes the driver offline', async () => {
    const driver = await goOnline();
    await tap('Account');
    await tap('Switch to rider mode');
    expect(driver.user.driver!.online).toBe(false);
  });
});
