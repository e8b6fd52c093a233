import { screen, within } from '@testing-library/react-native';
import { createReplayPeripheral } from '../../dev/devices/replayPeripheral';
import {
  isBluetoothCapture,
  readCaptureDirectory,
} from '../../scripts/captures/captureFile';
import { getFaultKeys } from '../../src/battery/activeAlarms';
import alarmTexts from '../../src/locales/en/alarms.json';
import {
  expectNotOnScreen,
  expectOnScreen,
  getLabeledValue,
} from '../support/monitoringQueries';
import { renderApp } from '../support/renderApp';

const BLE_ID = 'replay';
/** The start-up sequence and the whole replay. */
const REPLAY_DURATION_MS = 13000;
/** Expected values are rounded to four decimals. */
const TOLERANCE = 0.0001;

const captures = readCaptureDirectory(process.env.CAPTURE_DIRECTORY).filter(
  isBluetoothCapture,
);

/** Pressable passes `aria-label` on as `accessibilityLabel`. */
const getAccessibleName = ({ props }) =>
  props['aria-label'] ?? props.accessibilityLabel;

/** Checks the first number in `text` against `expectedValue`, to the decimals that the text has. */
function expectNumberInText(text, expectedValue) {
  const [numberText, fraction = ''] = text
    .replace('−', '-')
    .replaceAll(',', '')
    .match(/-?\d+(?:\.(\d+))?/);
  const roundingError = 0.5 / 10 ** fraction.length + TOLERANCE;
  expect({ text, error: Math.abs(numberText - expectedValue) }).toEqual({
    text,
    error: expect.closeTo(0, -Math.log10(2 * roundingError)),
  });
}

/** A capture omits a value that its sources disagree on, and has null for one that must be hidden. */
function expectSpokenValue(namePattern, expectedValue) {
  const element = screen.queryByLabelText(namePattern);
  if (expectedValue === null) {
    expect(element).toBeNull();
  } else if (expectedValue !== undefined) {
    expectNumberInText(getAccessibleName(element), expectedValue);
  }
}

function expectLabeledValue(label, expectedValue) {
  if (expectedValue === null) {
    expectNotOnScreen(label);
  } else if (expectedValue !== undefined) {
    const valueElement = within(getLabeledValue(label)).getByText(/^[−+]?\d/);
    expectNumberInText(valueElement.children[0], expectedValue);
  }
}

function expectDashboard({ snapshot }) {
  expectOnScreen('Connected');
  expectSpokenValue(/^Voltage, /, snapshot.packV);
  expectSpokenValue(/^Current, /, snapshot.currentA);
  expectSpokenValue(/^Cycles, /, snapshot.cycles);
  expectSpokenValue(/^State of charge /, snapshot.socPct);
}

function expectCells({ snapshot: { cellV, cellR } }) {
  const rows = screen.queryAllByLabelText(/^Cell \d+: /);
  expect(rows).toHaveLength(cellV.length);
  rows.forEach((row, index) => {
    const [, voltageText, wireText] =
      getAccessibleName(row).split(/: |balance wire /);
    expectNumberInText(voltageText, cellV[index]);
    expectNumberInText(wireText, cellR[index]);
  });
}

function expectSwitch(label, isOn) {
  const element = screen.queryByLabelText(new RegExp(`^${label}, `));
  if (isOn === null) {
    expect(element).toBeNull();
  } else {
    expect(element).toHaveAccessibleName(`${label}, ${isOn ? 'On' : 'Off'}`);
  }
}

function expectAdvanced({ snapshot, deviceInfo }, protocol) {
  const tempsC = snapshot.tempsC ?? [];
  expect(screen.queryAllByText(/^Sensor \d$/)).toHaveLength(tempsC.length);
  tempsC.forEach((tempC, index) =>
    expectLabeledValue(`Sensor ${index + 1}`, tempC),
  );
  expectLabeledValue('MOSFET', snapshot.mosTempC);
  expectLabeledValue('State of health', snapshot.sohPct);
  expectLabeledValue('Learned capacity', snapshot.capacityAh);
  expectLabeledValue('Balancer current', snapshot.balanceA);
  expectSwitch('Charge', snapshot.chargeFet);
  expectSwitch('Discharge', snapshot.dischargeFet);
  expectOnScreen(snapshot.balanceOn ? 'Balancing' : 'Idle');
  for (const key of getFaultKeys(snapshot.alarms)) {
    expectOnScreen((alarmTexts.items[key] ?? alarmTexts.items.unknown).title);
  }
  expectOnScreen(protocol);
  if (deviceInfo) {
    expectOnScreen(`${deviceInfo.hwVersion} · ${deviceInfo.fwVersion}`);
  }
}

function renderAppWithReplay(capture) {
  return renderApp({
    hasPresets: false,
    seed: {
      devices: [{ name: 'Replay', bleId: BLE_ID, protocol: capture.protocol }],
    },
    prepare: ({ clock, environment }) =>
      environment.addPeripheral(
        createReplayPeripheral({
          clock,
          bleId: BLE_ID,
          name: 'Replay',
          capture,
        }),
      ),
  });
}

test.each(captures.map(capture => [capture.fileName, capture]))(
  '%s shows its values on Dashboard, Cells and Advanced',
  async (fileName, capture) => {
    const app = await renderAppWithReplay(capture);
    await app.advanceTime(REPLAY_DURATION_MS);

    expectDashboard(capture.expected);
    await app.openTab('Cells');
    expectCells(capture.expected);
    await app.openTab('Advanced');
    expectAdvanced(capture.expected, capture.protocol);
  },
);
