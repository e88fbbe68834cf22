import { tapOn } from '@ride/test-kit/ride-steps';
import { test } from 'vitest';
import { appScene } from './support/app-scene';
import { onTop, openTab, press } from './support/browser';
import { checkScreen, smallPhone } from './support/screen-check';

test('a rider who left a bag reads the answer under Safety report and on the receipt', async () => {
  const { server, rider, page, openAs, finishedRide } = await appScene({ phone: { viewport: smallPhone } });
  const ride = await finishedRide();
  const report = { ...tapOn(ride), category: 'lost_item', text: 'I left a blue bag on the back seat.' };
  const answer = 'Jonas found it. It waits at our office on Marktplatz, weekdays from 9 to 17.';
  await (await server.operator()).api.answerReport({ ...(await rider.api.sendReport(report)), answer });
  await openAs(rider);
  await openTab(page, 'Account');
  await press(page, /^Safety report/);
  await checkScreen(page, 'SafetyReport answered', answer);
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await onTop(page.getByText('€4.50')).click();
  await onTop(page.getByText(answer)).scrollIntoViewIfNeeded();
  await checkScreen(page, 'Receipt answered', answer);
});
