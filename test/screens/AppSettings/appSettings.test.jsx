import { screen } from '@testing-library/react-native';
import { THEMES } from '../../../src/config/theme/themes';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/timing';
import { createPoints } from '../../support/historyFixture';
import {
  CONNECTION_DURATION_MS,
  renderConnectedApp,
} from '../../support/renderApp';

async function openAppSettings(app) {
  await app.openTab('More');
  await app.press(/^App settings/);
}

async function renderAppSettings(options) {
  const app = await renderConnectedApp(options);
  await openAppSettings(app);
  return app;
}

async function chooseOption(app, rowName, optionName) {
  await app.press(rowName);
  await app.press(optionName, 'radio');
}

async function reopenAfterRestart(app) {
  await app.relaunch();
  await openAppSettings(app);
}

const getTitle = () => screen.getByRole('heading', { name: 'App settings' });

test('a theme applies at once', async () => {
  const app = await renderAppSettings();

  await app.press('Matrix', 'radio');

  expect(getTitle()).toHaveStyle({
    color: THEMES.matrix.colors.onSurface,
    fontFamily: 'JetBrainsMono-Bold',
  });
});

test('the theme persists across a restart', async () => {
  const app = await renderAppSettings();

  await app.press('Ocean', 'radio');
  await reopenAfterRestart(app);

  expect(getTitle()).toHaveStyle({ color: THEMES.ocean.colors.onSurface });
});

test('°F persists across a restart and applies to the Dashboard', async () => {
  const app = await renderAppSettings({
    prepare: ({ faults }) => faults.overrideReading({ tempsC: [25, 20] }),
  });

  await chooseOption(app, /^Temperature unit/, '°F');
  await app.relaunch();
  await app.advanceTime(CONNECTION_DURATION_MS);

  expect(screen.getByLabelText('Temperature, 77.0 °F')).toBeOnTheScreen();
});

test("a device's logging interval persists across a restart", async () => {
  const app = await renderAppSettings();

  await chooseOption(app, /^Record every/, '60 s');
  await reopenAfterRestart(app);

  expect(screen.getByLabelText('Record every, 60 s')).toBeOnTheScreen();
});

describe("a device's read-only mode", () => {
  async function turnOffForHouseAndRestart() {
    const devices = [
      { name: 'House' },
      { name: 'E-bike', protocol: 'JK02_24S' },
    ];
    const app = await renderAppSettings({ seed: { devices } });
    await app.press('Read-only mode, House', 'switch');
    await reopenAfterRestart(app);
  }

  test('persists across a restart', async () => {
    await turnOffForHouseAndRestart();

    expect(screen.getByLabelText('Read-only mode, House')).not.toBeChecked();
  });

  test('does not affect other devices', async () => {
    await turnOffForHouseAndRestart();

    expect(screen.getByLabelText('Read-only mode, E-bike')).toBeChecked();
  });
});

test('demo mode persists across a restart', async () => {
  const app = await renderAppSettings();

  await app.press(/^Demo mode/, 'switch');
  await reopenAfterRestart(app);

  expect(screen.getByRole('switch', { name: /^Demo mode/ })).toBeChecked();
});

test('leaving demo mode without a saved device returns to the first screen', async () => {
  const app = await renderAppSettings({ seed: { devices: [], isDemo: true } });

  await app.press(/^Demo mode/, 'switch');

  expect(screen.getByText('No saved devices')).toBeOnTheScreen();
});

test('the storage in use is shown', async () => {
  await renderAppSettings();

  expect(screen.getByText(/^\d+ kB$/)).toBeOnTheScreen();
});

test('About shows the version', async () => {
  const app = await renderAppSettings();

  await app.press('About Cellvane');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('choosing 30 days with older history', () => {
  let app;
  let loadOldestAgeDays;

  beforeEach(async () => {
    app = await renderAppSettings({
      async prepare({ clock }, { deviceService, historyService }) {
        const deviceId = deviceService.getActiveDeviceId();
        const points = createPoints({
          fromTs: clock.now() - 40 * DAY_MS,
          durationMs: MINUTE_MS,
        });
        await historyService.importPoints(deviceId, 'phone', points);
        loadOldestAgeDays = async () => {
          const { firstTs } = await historyService.loadExtent(deviceId);
          return Math.round((clock.now() - firstTs) / DAY_MS);
        };
      },
    });
    await chooseOption(app, /^Keep history/, '30 days');
  });

  test('says how much will be deleted', () => {
    expect(screen.getByText(/^7 older readings are deleted/)).toBeOnTheScreen();
  });

  test('deletes nothing when it is cancelled', async () => {
    await app.press('Cancel');

    expect(await loadOldestAgeDays()).toBe(40);
  });

  test('deletes the older history when it is confirmed', async () => {
    await app.press('Shorten history');

    expect(await loadOldestAgeDays()).toBe(0);
  });

  test('persists across a restart when it is confirmed', async () => {
    await app.press('Shorten history');
    await reopenAfterRestart(app);

    expect(screen.getByLabelText('Keep history, 30 days')).toBeOnTheScreen();
  });
});
