import { fireEvent, screen } from '@testing-library/react-native';
import HistoryScreen from '../../../src/screens/History/HistoryScreen';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import { createPoints } from '../../support/historyFixture';
import {
  createRecentPoints,
  getChart,
  NOW_TS,
  renderHistory,
} from '../../support/historyScreen';
import { renderApp } from '../../support/renderApp';

const navigateToHistory = (app, params) =>
  app.perform(() =>
    screen
      .UNSAFE_getByType(HistoryScreen)
      .props.navigation.navigate('History', params),
  );

async function pickTime(app, fieldName, ts) {
  await app.press(new RegExp(`^${fieldName}, `));
  await app.perform(() =>
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'confirm', ts),
  );
}

describe('states', () => {
  test('without points it says how to get some', async () => {
    await renderHistory({});

    expect(screen.getByText('Stay connected or sync a logger.')).toBeVisible();
  });

  test('an empty range leads to the latest history', async () => {
    const app = await renderHistory({
      points: createPoints({ fromTs: NOW_TS - 3 * DAY_MS }),
    });

    await app.press('Show the latest history');

    expect(getChart()).toHaveAccessibleName(/Average 50.00/);
  });

  test('a failed query can be retried', async () => {
    const app = await renderHistory({ points: createRecentPoints(2) });
    const query = jest
      .spyOn(app.platformAdapters.database, 'executeSql')
      .mockRejectedValue(new Error('disk I/O error'));
    await app.press('Phone', 'radio');
    expect(screen.getByText('History could not be loaded')).toBeVisible();

    query.mockRestore();
    await app.press('Try again');

    expect(getChart()).toBeVisible();
  });
});

describe('filters', () => {
  test('the source filter hides the points of the other source', async () => {
    const app = await renderHistory({
      points: createRecentPoints(2),
      source: 'logger',
    });

    await app.press('Phone', 'radio');

    expect(screen.getByText('No history from this phone')).toBeVisible();
  });

  test('a balancer has no current and no sessions', async () => {
    const app = await renderHistory({
      device: { protocol: 'JK04' },
      points: createRecentPoints(2, {
        currentA: null,
        socPct: null,
        tempsC: null,
      }),
    });
    expect(screen.queryByText('Sessions')).toBeNull();

    const options = await app.openDropdown('Measurement');

    expect(options.queryByText('Current')).toBeNull();
    expect(options.getByText('Cell 4')).toBeVisible();
  });

  test('a custom range applies the picked start', async () => {
    const app = await renderHistory({ points: createRecentPoints(5) });
    await app.chooseOption('Period', 'Custom');

    await pickTime(app, 'Start', NOW_TS - 2 * HOUR_MS);

    expect(getChart()).toHaveAccessibleName(/Today, 10:00 to 12:00/);
  });

  test('a start after the end gives a message and keeps the chart', async () => {
    const app = await renderHistory({ points: createRecentPoints(5) });
    await app.chooseOption('Period', 'Custom');

    await pickTime(app, 'End', NOW_TS - 2 * DAY_MS);

    expect(screen.getByText(/^The start must be before the end/)).toBeVisible();
    expect(getChart()).toHaveAccessibleName(/Yesterday, 12:00 to Today, 12:00/);
  });
});

describe('route parameters', () => {
  test('the same metric applies a second time', async () => {
    const app = await renderHistory({ points: createRecentPoints(2) });
    await navigateToHistory(app, { metric: 'powerW' });
    await app.chooseOption('Measurement', 'Current');

    await navigateToHistory(app, { metric: 'powerW' });

    expect(getChart()).toHaveAccessibleName(/^Chart: Power/);
  });

  test('a metric alone ends an earlier custom range and source filter', async () => {
    const app = await renderHistory({ points: createRecentPoints(5) });
    await navigateToHistory(app, {
      fromTs: NOW_TS - 2 * HOUR_MS,
      toTs: NOW_TS - HOUR_MS,
    });
    await app.press('Logger', 'radio');

    await navigateToHistory(app, { metric: 'powerW' });

    expect(getChart()).toHaveAccessibleName(
      /^Chart: Power, Yesterday, 12:00 to Today, 12:00/,
    );
  });

  test('fromTs and toTs select that range', async () => {
    const app = await renderHistory({ points: createRecentPoints(5) });

    await navigateToHistory(app, {
      fromTs: NOW_TS - 2 * HOUR_MS,
      toTs: NOW_TS - HOUR_MS,
    });

    expect(getChart()).toHaveAccessibleName(/Today, 10:00 to 11:00/);
  });
});

test('the summary shows a value that never changed once, not as a range', async () => {
  await renderHistory({ points: createRecentPoints(1) });

  expect(screen.getByText('Summary')).toBeVisible();
  expect(screen.queryByText(/^50.00 to 50.00/)).toBeNull();
});

describe('energy', () => {
  test('a session in progress is listed with its figures', async () => {
    await renderHistory({
      points: createRecentPoints(1, { currentA: 10, intervalS: 60 }),
    });

    expect(
      screen.getByRole('button', {
        name: 'Charge, In progress, 11:00 · 1 h, +500 Wh, 10.0 Ah, 50.0–50.0 V · peak 10.0 A',
      }),
    ).toBeVisible();
  });

  test('a session stops being in progress when no further point arrives', async () => {
    const app = await renderHistory({
      points: createRecentPoints(1, { currentA: 10, intervalS: 60 }),
    });

    await app.advanceTime(5 * MINUTE_MS);

    expect(
      screen.getByRole('button', { name: /^Charge, 11:00/ }),
    ).toBeVisible();
  });

  test('tapping a session zooms the chart to it', async () => {
    const app = await renderHistory({
      points: createPoints({
        fromTs: NOW_TS - 2 * HOUR_MS + 30000,
        durationMs: HOUR_MS,
        intervalS: 60,
        currentA: -10,
      }),
    });

    await app.press(/^Discharge, /);

    expect(getChart()).toHaveAccessibleName(/Today, 0?9:57 to 11:03/);
  });

  test('daily energy marks only a partly recorded day', async () => {
    const app = await renderHistory({
      // A point counts towards its own day, so one lies just before midnight.
      points: createRecentPoints(36, {
        currentA: 10,
        fromTs: NOW_TS - 36 * HOUR_MS - 1,
      }),
    });
    await app.chooseOption('Period', '7 days');
    const bars = screen.getByRole('slider', { name: 'Daily energy' });
    expect(bars).toHaveAccessibilityValue({
      text: /^Today, Charged 6.00.kWh, .*Part of the day: 12 h$/,
    });

    fireEvent(bars, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(bars).toHaveAccessibilityValue({
      text: /^Yesterday, Charged 12.00.kWh, Discharged 0.Wh$/,
    });
  });
});

describe('kept history', () => {
  async function openKeptHistory() {
    const app = await renderApp({
      startTimeMs: NOW_TS,
      seed: { devices: [{ name: 'House' }] },
      async prepare(_, { deviceService, historyService }) {
        const [{ id }] = deviceService.getDevices();
        await historyService.importPoints(
          id,
          'phone',
          createPoints({ fromTs: NOW_TS - 10 * DAY_MS }),
        );
        await deviceService.deleteDevice(id, { keepHistory: true });
      },
    });
    await app.press(/^House, /);
    return app;
  }

  test('the default range exports a point from ten days ago', async () => {
    const app = await openKeptHistory();

    await app.press('Export CSV');

    expect(app.outputs.sharedFiles[0].fileName).toContain('House');
  });

  test('erasing it returns to a list without it', async () => {
    const app = await openKeptHistory();

    await app.press('Erase the history of House');
    await app.press('Erase history');

    expect(screen.getByRole('button', { name: 'Scan' })).toBeVisible();
    expect(screen.queryByText('House')).toBeNull();
  });
});
