import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapPanel } from '@/components/common/map-panel';

import { pass } from '../support/app';

jest.mock('@/hooks/use-bottom-inset', () => ({ useBottomInset: () => 0 }));

test('the map hears of the panel’s first height at once, and of a drag only where it ends', async () => {
  const onHeightChange = jest.fn();
  render(<MapPanel onHeightChange={onHeightChange} />);
  const layOut = (height: number) =>
    fireEvent(screen.getByTestId('map-panel'), 'layout', { nativeEvent: { layout: { height } } });

  layOut(300);
  expect(onHeightChange.mock.calls).toEqual([[300]]);
  layOut(250);
  layOut(200);
  await pass(200);
  expect(onHeightChange.mock.calls).toEqual([[300], [200]]);
});
