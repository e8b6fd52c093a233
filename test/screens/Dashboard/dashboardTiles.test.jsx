import { screen, within } from '@testing-library/react-native';
import Sparkline from '../../../src/components/dashboard/Sparkline';
import TileTrend from '../../../src/components/dashboard/TileTrend';
import GaugeSegment from '../../../src/components/indicators/GaugeSegment';
import { renderConnectedApp, reportLayout } from '../../support/renderApp';

test.each(['Current', 'Power', 'Temperature', 'Cell difference'])(
  'tapping the %s tile opens its history',
  async label => {
    const app = await renderConnectedApp();

    await app.press(new RegExp(`^${label}, `));

    expect(screen.getByLabelText(`Measurement, ${label}`)).toBeOnTheScreen();
  },
);

test("a tile's sparkline ends at the newest value", async () => {
  const app = await renderConnectedApp();
  const tile = within(screen.getByRole('button', { name: /^Current, / }));
  reportLayout(tile.UNSAFE_getByType(TileTrend.type).children[0]);

  app.faults.overrideReading({ currentA: -42 });
  await app.advanceTime(6000);

  expect(tile.UNSAFE_getByType(Sparkline).props.values.at(-1)).toBe(-42);
});

test.each([
  [21, 'gauge'],
  [20, 'gaugeWarning'],
  [10, 'gaugeCritical'],
])(
  'at %i %% the indicator has the colour %s',
  async (socPct, expectedColor) => {
    const app = await renderConnectedApp({
      prepare: ({ faults }) => faults.overrideReading({ socPct }),
    });
    await app.press('Edit dashboard');

    const [segment] = screen.UNSAFE_getAllByType(GaugeSegment);

    expect(segment.props.fillColor).toBe(expectedColor);
  },
);

test.each(['Ring', 'Bar', 'Cell', 'Numeric'])(
  'the %s indicator has a spoken summary',
  async label => {
    const app = await renderConnectedApp({
      prepare: ({ faults }) =>
        faults.overrideReading({ socPct: 64, currentA: 12 }),
    });

    await app.press('Edit dashboard');
    await app.press(label, 'radio');
    await app.press('Done');

    expect(
      screen.getByRole('img', { name: /^State of charge 64.%, Charging$/ }),
    ).toBeOnTheScreen();
  },
);
