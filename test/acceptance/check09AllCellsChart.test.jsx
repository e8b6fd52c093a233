import { range as createRange } from 'd3-array';
import {
  createRecentPoints,
  listTimeLabels,
  listLines,
  renderHistory,
} from '../support/historyScreen';

const CELL_VOLTAGES = createRange(16).map(index => 3.3 + index / 500);

async function renderAllCells() {
  const app = await renderHistory({
    points: createRecentPoints(24, { cellV: CELL_VOLTAGES }),
  });
  await app.chooseOption('Measurement', 'All cells');
  await app.layOutChart();
  return app;
}

test('all cells are drawn as 16 lines in 16 colours', async () => {
  await renderAllCells();

  const colors = listLines().map(({ props }) => props.color);
  expect(colors).toHaveLength(16);
  expect(new Set(colors).size).toBe(16);
});

test('a pinch changes the time axis', async () => {
  const app = await renderAllCells();
  expect(listTimeLabels()).toEqual([
    '12:00',
    '18:00',
    '11 Jan',
    '6:00',
    '12:00',
  ]);

  await app.pinchChart(6, 100);

  expect(listTimeLabels()).toEqual(['18:00', '19:00', '20:00', '21:00']);
});
