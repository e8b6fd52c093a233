import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CartesianChart } from 'victory-native';
import { getCellColor } from '../../../src/config/theme/cellColors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/timing';
import { createPoints } from '../../support/historyFixture';
import {
  createRecentPoints,
  getChart,
  getReadout,
  listValueLabels,
  listChartNodes,
  listLines,
  NOW_TS,
  renderHistory,
} from '../../support/historyScreen';

const SPIKE_TS = NOW_TS - 12 * HOUR_MS;

const TOP_CENTER = { x: 179, y: 20 };
const TRANSLATE_X_INDEX = 3;

const createSpikePoints = () =>
  createPoints({
    fromTs: SPIKE_TS - HOUR_MS,
    durationMs: 2 * HOUR_MS,
    intervalS: 60,
    packV: ts => (ts === SPIKE_TS ? 55 : 50),
  });

async function renderChart(options) {
  const app = await renderHistory(options);
  await app.layOutChart();
  return app;
}

const getChartLabel = () => getChart().props['aria-label'];

const performAction = (app, actionName) =>
  app.perform(() =>
    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

test('the spoken summary names the metric, the range and the extremes', async () => {
  await renderChart({ points: createSpikePoints() });

  expect(getChart()).toHaveAccessibleName(
    'Chart: Voltage, Yesterday, 12:00 to Today, 12:00. Lowest 50.00 V. Average 50.04 V. Highest 55.00 V',
  );
});

test('a tap reads out the mean and the extremes of a bucket', async () => {
  const app = await renderChart({ points: createSpikePoints() });

  await app.tapChart(TOP_CENTER);

  expect(getReadout()).toHaveTextContent(/^51.00.V.*50.00 to 55.00.V$/);
});

test('zooming in loads the stored points', async () => {
  const app = await renderChart({ points: createSpikePoints() });

  for (let step = 0; step < 7; step++) {
    await performAction(app, 'zoomIn');
  }
  await app.tapChart(TOP_CENTER);

  expect(getReadout()).toHaveTextContent(/^55.00.VToday, 0?0:00:00$/);
});

test('a screen reader pans by half of the range', async () => {
  const app = await renderChart({ points: createRecentPoints(48) });

  await performAction(app, 'showEarlier');

  expect(getChartLabel()).toMatch(/Yesterday, 0?0:00 to Today, 0?0:00/);
});

test('a pan against the newest time does not start a zoom', async () => {
  const app = await renderChart({ points: createRecentPoints(30) });

  await app.panChart(-40);

  expect(screen.queryByText('Reset zoom')).toBeNull();
});

test('reset zoom restores the range', async () => {
  const app = await renderChart({ points: createRecentPoints(24) });
  const initialLabel = getChartLabel();
  await app.pinchChart(4);

  await app.press('Reset zoom');

  expect(getChartLabel()).toBe(initialLabel);
});

test('a gap is shaded, and the isolated point after it is a dot', async () => {
  await renderChart({
    points: [
      ...createPoints({
        fromTs: SPIKE_TS,
        durationMs: HOUR_MS,
        intervalS: 300,
      }),
      ...createPoints({ fromTs: NOW_TS - HOUR_MS }),
    ],
  });

  expect(listChartNodes('skRect')).toHaveLength(1);
  expect(listChartNodes('skPoints')[0].props.points).toHaveLength(1);
});

test('a legend entry highlights its cell', async () => {
  const app = await renderChart({ points: createRecentPoints(2) });
  await app.chooseOption('Measurement', 'All cells');

  await app.press('Cell 2', 'checkbox');

  expect(getReadout()).toHaveTextContent(/^3.310.VCell 2/);
  expect(listLines().at(-1).props.color).toBe(getCellColor(1, false));
});

test('one cell is drawn alone, in its colour', async () => {
  const app = await renderChart({ points: createRecentPoints(2) });

  await app.chooseOption('Measurement', 'Cell 3');

  expect(listLines().map(({ props }) => props.color)).toEqual([
    getCellColor(2, false),
  ]);
});

test('the sensors are drawn in °F when the user prefers it', async () => {
  const app = await renderChart({
    points: createRecentPoints(2, { tempsC: [10, 20] }),
    preferences: { tempUnit: 'F' },
  });

  await app.chooseOption('Measurement', 'Temperature');

  expect(getReadout()).toHaveTextContent(/^68.0.°FSensor 2/);
  expect(listValueLabels()).toEqual(expect.arrayContaining(['50', '60']));
});

describe('while connected', () => {
  const renderLiveChart = () =>
    renderChart({ points: createRecentPoints(30), isInRange: true });

  async function recordForOneMinute(app) {
    await app.advanceTime(MINUTE_MS + 10 * SECOND_MS);
    await app.advanceTime(3 * SECOND_MS);
  }

  test('the chart follows new points', async () => {
    const app = await renderLiveChart();

    await recordForOneMinute(app);

    expect(getChartLabel()).toContain('to Today, 12:01');
  });

  test('a pan ends the following', async () => {
    const app = await renderLiveChart();
    await app.panChart(40);
    const pannedLabel = getChartLabel();

    await recordForOneMinute(app);

    expect(getChartLabel()).toBe(pannedLabel);
  });

  test('new points do not undo a pan in progress', async () => {
    const app = await renderLiveChart();
    const { matrix } =
      screen.UNSAFE_getByType(CartesianChart).props.transformState;
    const { onStart, onUpdate } = getByGestureTestId('historyPan').handlers;
    await app.perform(() => {
      onStart({ x: 150 });
      onUpdate({ x: 190 });
    });

    await recordForOneMinute(app);

    expect(matrix.get()[TRANSLATE_X_INDEX]).toBeCloseTo(40);
  });

  test('a hidden chart does not render, and catches up when it is shown', async () => {
    const app = await renderLiveChart();
    const chart = getChart();
    await app.openTab('More');
    const hiddenProps = chart.props;

    await recordForOneMinute(app);
    expect(chart.props).toBe(hiddenProps);

    await app.openTab('History');
    expect(getChartLabel()).toContain('to Today, 12:01');
  });

  test('the chart does not follow while the app is in the background', async () => {
    const app = await renderLiveChart();
    await app.perform(() => app.platformAdapters.appState.setForeground(false));

    await recordForOneMinute(app);

    expect(getChartLabel()).toContain('to Today, 12:00');
  });

  test('20 s out of range leaves a shaded gap and no zero', async () => {
    const app = await renderHistory({ isInRange: true });
    await app.advanceTime(30 * SECOND_MS);
    await app.perform(() => app.faults.setInRange(false));
    await app.advanceTime(20 * SECOND_MS);
    await app.perform(() => app.faults.setInRange(true));

    await recordForOneMinute(app);
    await app.layOutChart();

    expect(listChartNodes('skRect')).toHaveLength(1);
    expect(getChartLabel()).toMatch(/Lowest 5\d\.\d\d/);
  });

  test('a failed write shows a toast', async () => {
    const app = await renderLiveChart();
    app.platformAdapters.database.executeBatch = () =>
      Promise.reject(new Error('database or disk is full'));

    await app.advanceTime(4 * SECOND_MS);

    expect(screen.getByText('History is not being saved')).toBeVisible();
  });
});
