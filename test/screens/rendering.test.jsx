import { screen } from '@testing-library/react-native';
import MetricTile from '../../src/components/dashboard/MetricTile';
import { renderConnectedApp } from '../support/renderApp';
import {
  countRendersDuringFrames,
  trackRenders,
} from '../support/renderTracker';

const STEADY_READING = {
  cellV: Array(16).fill(3.3),
  currentA: 10,
  tempsC: [20, 21],
};

test.each(['Dashboard', 'Cells'])(
  'frames render no hidden screen behind %s',
  async tabName => {
    const app = await renderConnectedApp();

    const { visibleCount, hiddenCount } = await countRendersDuringFrames(
      app,
      tabName,
      25,
    );

    expect(visibleCount).toBeGreaterThan(0);
    expect(hiddenCount).toBe(0);
  },
);

test('a tab shows the newest values as soon as it is opened again', async () => {
  const app = await renderConnectedApp();
  await app.openTab('More');
  app.faults.overrideReading({ cycles: 777 });
  await app.advanceTime(1000);

  await app.openTab('Dashboard');

  expect(screen.getByLabelText('Cycles, 777')).toBeOnTheScreen();
});

test('a frame renders only the tiles whose displayed value changed', async () => {
  const app = await renderConnectedApp({
    prepare: ({ faults }) => faults.overrideReading(STEADY_READING),
  });
  const counters = screen
    .UNSAFE_getAllByType(MetricTile.type)
    .map(tile => [tile.props.metricKey, trackRenders(() => tile)]);

  // 10.003 A changes neither the displayed current nor the displayed power.
  app.faults.overrideReading({
    ...STEADY_READING,
    currentA: 10.003,
    tempsC: [20, 22],
  });
  await app.advanceTime(500);

  const renderedKeys = counters
    .filter(([, countNewRenders]) => countNewRenders() > 0)
    .map(([metricKey]) => metricKey);
  expect(renderedKeys).toEqual(['temperature']);
});
