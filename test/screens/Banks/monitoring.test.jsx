import { screen } from '@testing-library/react-native';
import { BANK_PACKS } from '../../support/bankFixture';
import { connectHouseBank, openBanks } from '../../support/banksApp';
import {
  expectNotOnScreen,
  expectOnScreen,
  getLabeledValue,
  getTile,
} from '../../support/monitoringQueries';
import { CONNECTION_DURATION_MS } from '../../support/renderApp';

const STALE_DURATION_MS = 11000;
const READINGS = [
  { capacityAh: 300, socPct: 50, currentA: -30 },
  { capacityAh: 100, socPct: 100, currentA: -10 },
  { capacityAh: 100, socPct: 25, currentA: -10 },
];

/** Sets the reading of the pack at `index`, at 50 V. */
function overridePack(app, index, changes) {
  app.faults.overrideReading(
    { cellV: Array(16).fill(3.125), ...READINGS[index], ...changes },
    BANK_PACKS[index].bleId,
  );
}

async function openConnectedBank(options) {
  const app = await openBanks(options);
  READINGS.forEach((_, index) => overridePack(app, index));
  await connectHouseBank(app);
  return app;
}

function expectTotals({ soc, current }) {
  expect(
    screen.getByRole('img', {
      name: new RegExp(`^State of charge ${soc}\\s%`),
    }),
  ).toBeOnTheScreen();
  expect(getLabeledValue('Total current')).toHaveTextContent(current, {
    exact: false,
  });
}

test('shows the weighted state of charge, the total current and the total power', async () => {
  await openConnectedBank();
  expectTotals({ soc: 55, current: '−50.0' });
  expect(getLabeledValue('Total power')).toHaveTextContent(/−2,500\sW/);
});

test('leaves a stale pack out of the totals and says so', async () => {
  const app = await openConnectedBank();
  await app.perform(() => app.faults.setInRange(false, 'MIDDLE'));
  await app.advanceTime(STALE_DURATION_MS);
  expectTotals({ soc: 44, current: '−40.0' });
  expectOnScreen('1 pack is left out of the totals');
  expect(getTile('Middle')).toHaveTextContent(/Last values from 11\ss ago/);
});

test('shows no totals when no pack is live', async () => {
  const app = await openConnectedBank();
  await app.perform(() => app.faults.setInRange(false));
  await app.advanceTime(STALE_DURATION_MS);
  expectOnScreen('No totals without live values');
  expectNotOnScreen('Total current');
});

test('names the cause when Bluetooth is off', async () => {
  const app = await openBanks();
  await app.perform(() => app.faults.setBluetoothOn(false));
  await connectHouseBank(app);
  expectOnScreen('Bluetooth is off');
});

test('flags an alarmed pack', async () => {
  const app = await openConnectedBank();
  overridePack(app, 2, { alarms: ['chargeUndertemperature'] });
  await app.advanceTime(1000);
  expect(getTile('Right')).toHaveTextContent(/Too cold to charge/);
});

test('flags a pack that does not share the load', async () => {
  const app = await openConnectedBank();
  overridePack(app, 2, { currentA: 0 });
  await app.advanceTime(25000);
  expect(getTile('Right')).toHaveTextContent(/Not sharing the load/);
  expect(getTile('Middle')).not.toHaveTextContent(/Not sharing the load/);
});

test('notes packs that are not in parallel', async () => {
  const app = await openConnectedBank();
  overridePack(app, 2, { cellV: Array(8).fill(3.125) });
  await app.advanceTime(7000);
  expectOnScreen('These packs don’t seem to be in parallel');
});

test('a balancer has no current or state of charge', async () => {
  await openConnectedBank({
    devices: [BANK_PACKS[0], { name: 'Balancer', protocol: 'JK04' }],
  });
  expectTotals({ soc: 50, current: '−30.0' });
  expect(getTile('Balancer')).toHaveTextContent(/measures no current/);
});

test('a pack opens its Dashboard, whose switcher leads back to the connected bank', async () => {
  const app = await openConnectedBank();
  await app.press(/^Right, /);
  await app.press('Right, switch battery');
  await app.advanceTime(STALE_DURATION_MS);
  await app.press('Show bank House');
  expectOnScreen('3 of 3 packs live');
});

test('no bank is selected after a launch', async () => {
  const app = await openConnectedBank();
  await app.relaunch();
  await app.advanceTime(CONNECTION_DURATION_MS);
  await app.openFromMore(/^Banks/);
  expect(
    screen.getByRole('button', { name: 'Connect to House' }),
  ).toBeOnTheScreen();
});
