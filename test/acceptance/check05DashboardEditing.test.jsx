import { fireEvent, screen } from '@testing-library/react-native';
import MetricTile from '../../src/components/dashboard/MetricTile';
import CellIndicator from '../../src/components/indicators/CellIndicator';
import { setDatabaseWritable } from '../support/deviceActions';
import {
  CONNECTION_DURATION_MS,
  renderConnectedApp,
} from '../support/renderApp';

const DEFAULT_TILE_KEYS = [
  'packV',
  'currentA',
  'powerW',
  'temperature',
  'cellDeltaMv',
  'cycles',
];

const getTiles = () => screen.UNSAFE_getAllByType(MetricTile.type);
const getTileKeys = () => getTiles().map(({ props }) => props.metricKey);
const getTileSwitch = name => screen.getByRole('switch', { name });

async function openEditor(options) {
  const app = await renderConnectedApp(options);
  await app.press('Edit dashboard');
  return app;
}

async function relaunchAndConnect(app) {
  await app.relaunch();
  await app.advanceTime(CONNECTION_DURATION_MS);
}

describe('after hiding Power and moving Cycles to the top', () => {
  let app;

  beforeEach(async () => {
    const devices = [
      { name: 'House' },
      { name: 'E-bike', protocol: 'JK02_24S' },
    ];
    app = await openEditor({ seed: { devices } });
    await app.press('Power', 'switch');
    for (let step = 0; step < DEFAULT_TILE_KEYS.indexOf('cycles'); step++) {
      await app.perform(() =>
        fireEvent(getTileSwitch('Cycles'), 'accessibilityAction', {
          nativeEvent: { actionName: 'moveUp' },
        }),
      );
    }
    await relaunchAndConnect(app);
  });

  test('the order persists after a restart', () => {
    expect(getTileKeys()).toEqual([
      'cycles',
      'packV',
      'currentA',
      'temperature',
      'cellDeltaMv',
    ]);
  });

  test('a second device keeps its own order', async () => {
    await app.press('House, switch battery');
    await app.press(/^E-bike/, 'radio');
    await app.advanceTime(CONNECTION_DURATION_MS);

    expect(getTileKeys()).toEqual(DEFAULT_TILE_KEYS);
  });
});

test('a hidden metric can be shown', async () => {
  const app = await openEditor();

  await app.press('State of health', 'switch');
  await app.press('Done');

  expect(getTileKeys()).toEqual([...DEFAULT_TILE_KEYS, 'sohPct']);
});

test('the indicator style persists after a restart', async () => {
  const app = await openEditor();

  await app.press('Cell', 'radio');
  await relaunchAndConnect(app);

  expect(screen.UNSAFE_queryAllByType(CellIndicator)).toHaveLength(1);
});

test('the tile size persists after a restart', async () => {
  const app = await openEditor();

  await app.press('Large', 'radio');
  await relaunchAndConnect(app);

  expect(getTiles()[0].props.isLarge).toBe(true);
});

test.each([
  ['connected', true],
  ['out of range', false],
])(
  'a balancer that is %s offers no metric that it lacks',
  async (_, isInRange) => {
    await openEditor({
      device: { protocol: 'JK04' },
      prepare: ({ faults }) => faults.setInRange(isInRange),
    });

    expect(getTileSwitch('Cell difference')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Current' })).toBeNull();
  },
);

test('a change that cannot be stored is taken back with a message', async () => {
  const app = await openEditor();
  await setDatabaseWritable(app, false);

  await app.press('Power', 'switch');

  expect(getTileSwitch('Power')).toBeChecked();
  expect(screen.getByText('The change was not saved')).toBeOnTheScreen();
});
