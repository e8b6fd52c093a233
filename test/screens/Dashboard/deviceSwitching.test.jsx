import { screen } from '@testing-library/react-native';
import { BLE_IDS } from '../../../dev/devices/presets';
import { openDevicesScreen } from '../../support/deviceActions';
import { CONNECTION_DURATION_MS, renderApp } from '../../support/renderApp';

const HOUSE = { name: 'House' };
const BALANCER = { name: 'Workshop', protocol: 'JK04' };

/** Launches with the first of `devices` connected and every live tab mounted. */
async function renderAllTabs(devices) {
  const app = await renderApp({ seed: { devices } });
  await app.advanceTime(CONNECTION_DURATION_MS);
  for (const tabName of ['Cells', 'Advanced', 'Dashboard']) {
    await app.openTab(tabName);
  }
  return app;
}

async function eraseDevice(app, name) {
  await openDevicesScreen(app);
  await app.press(`Options for ${name}`);
  await app.press('Delete');
  await app.press('Delete and erase history');
  await app.advanceTime(CONNECTION_DURATION_MS);
}

// A back gesture reveals the screen below before it has the focus.
test('a hidden tab drops the values of the previous battery', async () => {
  const app = await renderAllTabs([HOUSE, BALANCER]);
  await eraseDevice(app, 'House');
  expect(
    screen.queryByText('16 cells', { includeHiddenElements: true }),
  ).toBeNull();
});

test('the next battery is shown after the active one is deleted', async () => {
  const app = await renderAllTabs([HOUSE, BALANCER]);
  await eraseDevice(app, 'House');
  await app.press('Back');
  await app.openTab('Cells');
  expect(screen.getAllByLabelText(/^Cell \d+: /)).toHaveLength(6);
});

test('deleting the active battery does not connect one without auto-connect', async () => {
  const app = await renderAllTabs([HOUSE, { ...BALANCER, autoConnect: false }]);
  await eraseDevice(app, 'House');
  expect(app.environment.getCommands(BLE_IDS.JK04)).toEqual([]);
});

test('choosing a battery without auto-connect connects it', async () => {
  const app = await renderAllTabs([HOUSE, { ...BALANCER, autoConnect: false }]);
  await app.press(/^House/);
  await app.press(/^Workshop/, 'radio');
  await app.advanceTime(CONNECTION_DURATION_MS);
  expect(screen.getByText('6 cells')).toBeOnTheScreen();
});

test('deleting the last battery with every tab mounted shows the welcome view', async () => {
  const app = await renderAllTabs([HOUSE]);
  await eraseDevice(app, 'House');
  expect(screen.getByRole('button', { name: 'Demo' })).toBeOnTheScreen();
});

test.each(['Cells', 'More'])(
  '%s tells two batteries with one name apart',
  async tabName => {
    const app = await renderAllTabs([
      HOUSE,
      { ...HOUSE, bleId: 'B', serialNumber: '40729492167' },
    ]);
    await app.openTab(tabName);
    expect(screen.getByText('House (2166)')).toBeOnTheScreen();
  },
);
