import type { FakePerson } from '@ride/client/testing';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AppRoot } from '@/app-root';
import { endSession, useSession } from '@/stores/session';

import { emit, phone, reading, stores } from './phone';

export { phone };

let running = false;

/** Lets time pass, and everything that it sets off finish. */
export async function pass(ms = 0) {
  // In steps, since React draws only at the end of each.
  for (let left = ms; left > 0; left -= 1000)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs something outside the app, such as the other side's call, and lets the app hear of it. */
export async function meanwhile<Result>(work: () => Result | Promise<Result>) {
  const result = await act(async () => work());
  await pass();
  return result;
}

/** Starts the whole app, signed in as `person` if given. */
export async function launchApp(person?: FakePerson) {
  if (person)
    phone.keychain.set(
      'tokens',
      JSON.stringify({ accessToken: person.accessToken, refreshToken: 'refresh-1' }),
    );
  running = true;
  render(<AppRoot />);
  await pass(100);
  await pass(100);
}

/** Ends the app as the system would: only what it had stored, or left with the system, survives. */
export async function quitApp() {
  if (!running && useSession.getState().status === 'starting') return;
  running = false;
  const kept = {
    storage: new Map(phone.storage),
    keychain: new Map(phone.keychain),
    scheduled: new Map(phone.scheduled),
    locationTask: phone.locationTask,
  };
  cleanup();
  endSession();
  await jest.advanceTimersByTimeAsync(0);
  for (const store of stores) store.setState(store.getInitialState(), true);
  await jest.advanceTimersByTimeAsync(0);
  Object.assign(phone, kept);
}

export async function restartApp() {
  await quitApp();
  await launchApp();
}

/** Presses the control with this label or text. Of several, the last is the one on top. */
export async function tap(name: string | RegExp) {
  const labelled = screen.queryAllByLabelText(name);
  fireEvent.press((labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1)!);
  await pass(50);
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await pass();
  await pass(300);
}

export function moveTo(position: NonNullable<typeof phone.position>) {
  phone.position = position;
  return meanwhile(() => emit('position', reading(position)));
}

export function tellNetInfo(isConnected: boolean | null) {
  return meanwhile(() => emit('network', { isConnected }));
}

/** The network as both the system and the server's reachability show it. */
export async function setNetwork(network: 'up' | 'down') {
  await meanwhile(() => phone.server.setNetwork(network));
  await tellNetInfo(network === 'up');
}

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  return meanwhile(() => emit('appState', state));
}

/** Android ends the app's activity, as when it is swiped away, and keeps its process. */
export async function dropScreens() {
  await setAppState('background');
  await screen.unmountAsync();
}

/** A new activity in the old process. It says that it is active before any screen is mounted. */
export async function reopenScreens() {
  await setAppState('active');
  await launchApp();
}

afterEach(async () => {
  await quitApp();
  jest.clearAllTimers();
});
