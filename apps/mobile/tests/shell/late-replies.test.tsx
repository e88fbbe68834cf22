import { Unreachable } from '@ride/client';
import { screen } from '@testing-library/react-native';

import { api } from '@/services/api';
import { resync } from '@/services/live-sync';
import { loadSession, restoreSession, signOut } from '@/services/session-flow';
import { saveTokens } from '@/services/tokens';
import { setDraftPhoto, useApplicationDraft } from '@/stores/application-draft';
import { endSession, useSession } from '@/stores/session';

import { book, callsOf, onlineSwitch, twoKmAway } from '../driver/scenes';
import { launchApp, meanwhile, pass, phone, tap, type } from '../support/app';

/** The server answers the app's next call at once. Returns the function that lets the reply arrive. */
function holdReply(name) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.server.interceptNext(name, async (serve) => {
    const reply = serve();
    await held;
    return reply;
  });
  return () => meanwhile(release);
}

/** Another person signs in on the same phone, with no restart between. */
async function handOverTo({ accessToken }) {
  await meanwhile(async () => {
    await saveTokens({ accessToken });
    useSession.setState({ status: 'starting' });
    await restoreSession();
  });
  await pass(200);
}

describe('after a sign-out', () => {
  test('a reply to the last user does not reach the next', async () => {
    await launchApp(phone.server.addUser({ name: 'Mara Keller' }));
    await tap('Account');
    const arrive = holdReply('setMode');
    await tap('Switch to driver mode');
    await meanwhile(signOut);
    await handOverTo(phone.server.addUser({ name: 'Lena Brandt' }));
    await arrive();

    expect(screen.getByText('Hello, Lena')).toBeOnTheScreen();
    expect(JSON.stringify([...phone.storage])).not.toContain('Mara');
  });

  test('a refused call of the last user is not repeated as the next, nor signs them out', async () => {
    const [last, next] = [phone.server.addUser(), phone.server.addUser()];
    await launchApp(last);
    const createApi = jest.spyOn(phone.server, 'createApi');
    await meanwhile(() => api.getWallet());
    const { credentials } = createApi.mock.lastCall![0];
    await meanwhile(signOut);
    await handOverTo(next);

    // The client takes a token as leave to repeat, and null as the end of the session.
    await expect(credentials!.refresh(last.accessToken)).rejects.toThrow();
  });

  test('a photo that the camera hands over late is not in the next user’s application', async () => {
    await launchApp(phone.server.addUser());
    await meanwhile(signOut);
    setDraftPhoto('licence', { uri: 'file:///licence.jpg' });
    await handOverTo(phone.server.addUser());
    expect(useApplicationDraft.getState().photos).toEqual({});
  });

  test('the deletion of an account is confirmed, even if its socket closed first', async () => {
    await launchApp(phone.server.addUser());
    await tap('Account');
    const arrive = holdReply('deleteAccount');
    await tap('Delete account');
    await tap('Delete for good');
    await meanwhile(() => endSession('expired'));
    await arrive();
    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });
});

test('a snapshot from before going online does not end the shift', async () => {
  phone.position = twoKmAway;
  await launchApp(phone.server.addDriver());
  const arrive = holdReply('getSnapshot');
  await meanwhile(() => void resync());
  await tap('Online');
  await arrive();
  await pass(6000);

  expect(onlineSwitch()).toBeChecked();
  expect(callsOf('ping')).not.toHaveLength(0);
  await book();
  expect(screen.getByTestId('request-card')).toBeOnTheScreen();
});

test('an account from before a switch of mode does not switch it back', async () => {
  await launchApp(phone.server.addUser());
  const arrive = holdReply('getAccount');
  await meanwhile(() => void loadSession());
  await tap('Account');
  await tap('Switch to driver mode');
  await arrive();
  expect(screen.getByText('Apply to drive')).toBeOnTheScreen();
});

test('what is added to a safety report after a lost reply reaches the staff', async () => {
  await launchApp(phone.server.addUser());
  await tap('Account');
  await tap('Safety report');
  await tap('Harassment');
  await type('What happened?', 'He shouted.');
  phone.server.interceptNext('sendReport', (serve) => {
    serve();
    throw new Unreachable();
  });
  await tap('Send report');
  await type('What happened?', 'He shouted. Then he followed me home.');
  await tap('Send report');

  expect(screen.getByText('Report sent')).toBeOnTheScreen();
  expect(phone.server.state.reports.at(-1)!.text).toBe('He shouted. Then he followed me home.');
});
