import { screen } from '@testing-library/react-native';
import {
  expectOnScreen,
  getLabeledValue,
} from '../../support/monitoringQueries';
import { renderConnectedApp } from '../../support/renderApp';

const SHARE_LABEL = 'Share a diagnostic recording';

async function openDiagnostics(options) {
  const app = await renderConnectedApp(options);
  await app.openFromMore(/^Connection diagnostics/);
  return app;
}

test('shows the signal strength and a healthy connection', async () => {
  await openDiagnostics();
  expect(getLabeledValue('Signal strength')).toHaveTextContent(/−58\sdBm/);
  expectOnScreen('Strong');
  expectOnScreen('Values are arriving reliably.');
});

test('counts damaged frames and gives advice', async () => {
  const app = await openDiagnostics();
  app.faults.corruptFrames(6);
  await app.advanceTime(6000);
  expect(getLabeledValue('Damaged messages')).toHaveTextContent(/\D6$/);
  expectOnScreen('Many messages arrive damaged');
});

test('stops reading the signal strength when the screen is left', async () => {
  const app = await openDiagnostics();
  await app.press('Back');
  const readRssi = jest.spyOn(app.environment.bleTransport, 'readRssi');
  await app.advanceTime(10000);
  expect(readRssi).not.toHaveBeenCalled();
});

test('shares a recording', async () => {
  const app = await openDiagnostics();
  await app.press(SHARE_LABEL);
  expect(app.outputs.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/^cellvane-diagnostics-.*\.json$/) },
  ]);
});

test('reports a recording that cannot be written', async () => {
  const app = await openDiagnostics();
  jest
    .spyOn(app.platformAdapters.fileSystem, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await app.press(SHARE_LABEL);
  expectOnScreen('The recording was not shared');
});

test('offers no recording before the first connection', async () => {
  await openDiagnostics({ device: { autoConnect: false } });
  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();
});
