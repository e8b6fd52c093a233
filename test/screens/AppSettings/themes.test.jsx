import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { THEMES } from '../../../src/config/theme/themes';
import {
  createRecentPoints,
  listLines,
  renderHistory,
} from '../../support/historyScreen';
import { renderApp, renderConnectedApp } from '../../support/renderApp';

async function chooseTheme(app, label) {
  await app.openFromMore(/^App settings/);
  await app.press(label, 'radio');
}

const getStatusBarStyle = () =>
  screen.UNSAFE_getByType(StatusBar).props.barStyle;

describe('after a change from Light to Retro', () => {
  const { colors } = THEMES.retro;
  let app;

  beforeEach(async () => {
    app = await renderHistory({
      points: createRecentPoints(2),
      preferences: { theme: 'light' },
    });
    await app.layOutChart();
    await chooseTheme(app, 'Retro');
    await app.press('Back');
    await app.openTab('History');
  });

  test('the open chart has the new colour', () => {
    expect(listLines().map(({ props }) => props.color)).toContain(
      colors.chartSeries,
    );
  });

  test('a dropdown has the new colour', async () => {
    const list = await app.openDropdown('Period');

    expect(list.getByText('7 days')).toHaveStyle({ color: colors.onSurface });
  });

  test('the tab bar has the new colour', () => {
    expect(screen.getByText('More')).toHaveStyle({
      color: colors.onSurfaceVariant,
    });
  });
});

test.each([
  ['Light', 'dark-content'],
  ['AMOLED', 'light-content'],
])('in %s the status bar has %s', async (label, expectedStyle) => {
  const app = await renderConnectedApp();

  await chooseTheme(app, label);

  expect(getStatusBarStyle()).toBe(expectedStyle);
});

test.each([
  ['Light', 'light'],
  ['Matrix', 'dark'],
  ['System', null],
])(
  'in %s the colour scheme of native dialogs is %s',
  async (label, expectedColorScheme) => {
    const app = await renderConnectedApp({
      seed: { preferences: { theme: 'dark' } },
    });

    await chooseTheme(app, label);

    expect(app.outputs.colorScheme).toBe(expectedColorScheme);
  },
);

test('no screen appears before the stored theme is read', async () => {
  await renderApp({
    prepare({ platformAdapters }) {
      platformAdapters.preferenceStorage.getItem = () => new Promise(() => {});
    },
  });

  expect(screen.queryAllByText(/./)).toEqual([]);
});
