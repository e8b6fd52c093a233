import { screen } from '@testing-library/react-native';
import { THEMES } from '../../src/config/theme/themes';
import {
  CONNECTION_DURATION_MS,
  renderConnectedApp,
} from '../support/renderApp';

const renderWithReading = (changes, options) =>
  renderConnectedApp({
    prepare: ({ faults }) => faults.overrideReading(changes),
    ...options,
  });

const HALF_FULL = { socPct: 50, remainingAh: 140, capacityAh: 280 };

describe('Dashboard', () => {
  test('shows power as voltage times current', async () => {
    await renderWithReading({ cellV: Array(16).fill(3.25), currentA: -10 });

    expect(screen.getByLabelText('Power, −520 W')).toBeOnTheScreen();
  });

  test('shows the time to full while charging', async () => {
    await renderWithReading({ ...HALF_FULL, currentA: 40 });

    expect(screen.getByText('Full in')).toBeOnTheScreen();
    expect(screen.getByText('3 h 30 min')).toBeOnTheScreen();
  });

  test('hides the time estimate while idle', async () => {
    await renderWithReading({ ...HALF_FULL, currentA: 0.2 });

    expect(screen.queryByText(/^(Full|Empty) in$/)).toBeNull();
  });

  test('replaces the time estimate with the age of stale values', async () => {
    const app = await renderWithReading({ ...HALF_FULL, currentA: 40 });

    await app.perform(() => app.faults.setInRange(false));
    await app.advanceTime(12000);

    expect(screen.queryByText('Full in')).toBeNull();
    expect(screen.getByText(/^1\d s ago$/)).toBeOnTheScreen();
  });

  test('shows an alarm as a banner', async () => {
    await renderWithReading({ alarms: ['chargeUndertemperature'] });

    expect(screen.getByText('Too cold to charge')).toBeOnTheScreen();
  });

  test('shows an undocumented alarm bit as unknown', async () => {
    await renderWithReading({ alarms: ['unknown30'] });

    expect(screen.getByText('Unknown alarm')).toBeOnTheScreen();
  });

  test('shows an open MOSFET as a banner', async () => {
    await renderWithReading({ dischargeFet: false });

    expect(screen.getByText('Discharging is switched off')).toBeOnTheScreen();
  });

  test('shows no banner for the default passcode', async () => {
    await renderWithReading({ alarms: ['defaultPasscode'] });

    expect(screen.queryByText('Show details')).toBeNull();
  });

  test('colours a dead cell in the cell strip, not the highest one', async () => {
    await renderWithReading({ cellV: [3.3, 0.2, 3.31, 3.3] });

    const bars = screen
      .getByLabelText('4 cells')
      .findAll(
        element => element.type === 'View' && element.children.length === 0,
      );
    const { chartSeries, chartLow } = THEMES.light.colors;

    expect(bars[1]).toHaveStyle({ backgroundColor: chartLow });
    expect(bars[2]).toHaveStyle({ backgroundColor: chartSeries });
  });

  test('hides the values that a balancer lacks', async () => {
    await renderConnectedApp({ device: { protocol: 'JK04' } });

    expect(screen.getByText('Battery voltage')).toBeOnTheScreen();
    expect(
      screen.queryByLabelText(/^(State of charge|Current|Power)/),
    ).toBeNull();
  });

  test('switches to another saved battery', async () => {
    const devices = [
      { name: 'House' },
      { name: 'E-bike', protocol: 'JK02_24S' },
    ];
    const app = await renderConnectedApp({ seed: { devices } });

    await app.press('House, switch battery');
    await app.press(/^E-bike/, 'radio');
    await app.advanceTime(CONNECTION_DURATION_MS);

    expect(screen.getByText('13 cells')).toBeOnTheScreen();
  });
});

describe('Cells', () => {
  test('names the highest and lowest cells and their difference', async () => {
    const app = await renderWithReading({ cellV: [3.31, 3.36, 3.3, 3.33] });

    await app.openTab('Cells');

    expect(screen.getByText('Highest · 2')).toBeOnTheScreen();
    expect(screen.getByText('Lowest · 3')).toBeOnTheScreen();
    expect(screen.getByText('60 mV')).toBeOnTheScreen();
  });

  test('lists 32 cells', async () => {
    const app = await renderWithReading({ cellV: Array(32).fill(3.3) });

    await app.openTab('Cells');

    expect(screen.getAllByLabelText(/^Cell \d+: 3\.300 V/)).toHaveLength(32);
  });

  test('explains a BMS that finds no cells', async () => {
    const app = await renderWithReading({ cellV: [] });

    await app.openTab('Cells');

    expect(screen.getByText('The BMS finds no cells')).toBeOnTheScreen();
  });

  test('shows a dead cell with a warning', async () => {
    const app = await renderWithReading({ cellV: [3.3, 0.2, 3.3, 3.3] });

    await app.openTab('Cells');

    expect(screen.getByLabelText(/^Cell 2: 0\.200 V/)).toBeOnTheScreen();
    expect(screen.getByText('These readings look wrong')).toBeOnTheScreen();
  });
});

describe('Advanced', () => {
  test('explains an alarm with its reading and its recovery setting', async () => {
    const app = await renderWithReading({
      alarms: ['chargeUndertemperature'],
      tempsC: [0.8, -1.5],
    });

    await app.openTab('Advanced');

    expect(
      screen.getByText(/^Sensor 2 reads −1\.5 °C\..* above 5\.0 °C\.$/),
    ).toBeOnTheScreen();
  });

  test('shows the state of each MOSFET', async () => {
    const app = await renderWithReading({ chargeFet: false });

    await app.openTab('Advanced');

    expect(screen.getByLabelText('Charge, Off')).toBeOnTheScreen();
    expect(screen.getByLabelText('Discharge, On')).toBeOnTheScreen();
  });

  test('notes the default passcode without calling it an alarm', async () => {
    const app = await renderWithReading({ alarms: ['defaultPasscode'] });

    await app.openTab('Advanced');

    expect(screen.getByText(/factory settings passcode/)).toBeOnTheScreen();
    expect(screen.getByText('No active alarms')).toBeOnTheScreen();
  });

  test('hides the state of health that JK02_24S lacks', async () => {
    const app = await renderConnectedApp({ device: { protocol: 'JK02_24S' } });

    await app.openTab('Advanced');

    expect(screen.getByText('Cycles')).toBeOnTheScreen();
    expect(screen.queryByText('State of health')).toBeNull();
  });
});
