import { screen } from '@testing-library/react-native';

import { launchApp, phone, tap } from '../support/app';

test('a reporter reads the answer to their own report, and nobody else’s', async () => {
  const { server } = phone;
  const [rider, other] = [server.addUser(), server.addUser()];
  await rider.api.sendReport({ category: 'lost_item', text: 'A blue bag', key: 'first-key' });
  await other.api.sendReport({ category: 'lost_item', text: 'A hat', key: 'second-key' });
  server.state.reports[0].answer = 'It waits at our office.';
  server.state.reports[1].answer = 'No hat was found.';
  await launchApp(rider);
  await tap('Account');
  await tap('Safety report');

  expect(await screen.findByText('It waits at our office.')).toBeOnTheScreen();
  expect(screen.getByText('A blue bag')).toBeOnTheScreen();
  expect(screen.queryByText('No hat was found.')).toBeNull();
});
