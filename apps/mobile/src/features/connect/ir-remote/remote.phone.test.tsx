import { press } from '@/testing/driving';
import { fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';
import { signalFor } from './brands';

test('each press sends the chosen brand’s key, and flips the toggle', async () => {
  await renderApp('/tool/ir-remote');
  await press(/^Brand/);
  await press('Philips');
  await press('Volume up');
  await press('7');
  expect(fakeHardware.transmitInfrared.mock.calls).toEqual([
    [36_000, signalFor('Philips', 'Volume up', true).pattern],
    [36_000, signalFor('Philips', '7', false).pattern],
  ]);
});
