import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { CartesianChart } from 'victory-native';
import { HOUR_MS } from '../../src/utils/timing';
import { createPoints } from './historyFixture';
import { renderApp, reportLayout } from './renderApp';

/** Noon, local time, so that the texts of times are the same in every time zone. */
export const NOW_TS = new Date(2027, 0, 11, 12).getTime();

export const getChart = () => screen.getByRole('img', { name: /^Chart: / });

export const getReadout = () => screen.getByTestId('chartReadout');

/** Returns the Skia nodes of `type`, such as `skPath`, that the chart draws. */
export const listChartNodes = type =>
  getChart().findAll(node => node.type === type);

/** Returns the paths of the series' lines. */
export const listLines = () =>
  listChartNodes('skPath').filter(
    ({ props }) => typeof props.path !== 'string',
  );

export const listValueLabels = () =>
  listChartNodes('skText').map(({ props }) => props.text);

/** Jest's font has no glyph widths, so the time axis draws no text. This returns the labels that it is given. */
export function listTimeLabels() {
  const { domain, xAxis } = screen.UNSAFE_getByType(CartesianChart).props;
  return xAxis.tickValues
    .filter(ts => ts >= domain.x[0] && ts <= domain.x[1])
    .map(xAxis.formatXLabel);
}

/** Returns the points of the last `hourCount` hours, one each 5 minutes. */
export const createRecentPoints = (hourCount, fields) =>
  createPoints({
    fromTs: NOW_TS - hourCount * HOUR_MS,
    durationMs: hourCount * HOUR_MS,
    intervalS: 300,
    ...fields,
  });

/**
 * Launches the App with a BMS that has `points` and is out of range unless `isInRange`, and opens History.
 * Returns the result of `renderApp` with the actions of that screen.
 */
export async function renderHistory({
  points = [],
  source = 'phone',
  device,
  preferences,
  isInRange = false,
}) {
  // A dropdown opens only after it has measured itself.
  View.prototype.measureInWindow.mockImplementation(callback =>
    callback(16, 120, 170, 48),
  );
  const app = await renderApp({
    startTimeMs: NOW_TS,
    seed: { devices: [{ name: 'House', ...device }], preferences },
    async prepare({ faults }, { deviceService, historyService }) {
      faults.setInRange(isInRange);
      await historyService.importPoints(
        deviceService.getDevices()[0].id,
        source,
        points,
      );
    },
  });
  await app.openTab('History');

  async function openDropdown(name) {
    fireEvent.press(screen.getByLabelText(new RegExp(`^${name}, `)));
    await app.advanceTime();
    return within(
      screen.UNSAFE_getByProps({
        role: 'radiogroup',
        accessibilityLabel: name,
      }),
    );
  }

  async function performGesture(testId, events) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId(testId), events),
    );
    await app.advanceTime();
  }

  const createEvents = (first, last) => [
    { state: State.BEGAN, ...first },
    { state: State.ACTIVE, ...first },
    { state: State.ACTIVE, ...last },
    { state: State.END, ...last },
  ];

  return {
    ...app,
    openDropdown,

    async chooseOption(dropdownName, label) {
      fireEvent.press((await openDropdown(dropdownName)).getByText(label));
      await app.advanceTime();
    },

    /** Gives the chart's frame, and then its canvas, a size. */
    async layOutChart() {
      reportLayout(getChart());
      reportLayout(
        listChartNodes('View').findLast(({ props }) => props.onLayout),
      );
      await app.advanceTime();
    },

    pinchChart: (scale, focalX = 200) =>
      performGesture(
        'historyPinch',
        createEvents({ scale: 1, focalX }, { scale, focalX }),
      ),
    panChart: distance =>
      performGesture(
        'historyPan',
        createEvents({ x: 150 }, { x: 150 + distance }),
      ),
    tapChart: position =>
      performGesture(
        'historyTap',
        [State.BEGAN, State.ACTIVE, State.END].map(state => ({
          state,
          ...position,
        })),
      ),
  };
}
