import { within } from '@testing-library/react-native';
import { BLE_IDS, BMS_PRESETS } from '../../dev/devices/presets';
import { concatBytes } from '../../src/protocol/jk/bytes';
import { hasValidChecksum, sealFrame } from '../../src/protocol/jk/frame';
import { JK_CHARACTERISTIC } from '../../src/protocol/jk/gatt';
import { encodeCellFrame } from '../../src/simulator/frameEncoder';
import { createSimulatedBms } from '../../src/simulator/simulatedBms';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/timing';
import {
  expectNotOnScreen,
  expectOnScreen,
  getLabeledValue,
  isTileGrey,
} from '../support/monitoringQueries';
import { renderConnectedApp } from '../support/renderApp';
import { splitBytes } from '../support/splitBytes';

const AT_LINE = Uint8Array.of(0x41, 0x54, 0x0d, 0x0a);

const createCellFrame = changes =>
  encodeCellFrame('JK02_32S', {
    cellV: Array(16).fill(3.3),
    packV: 52.8,
    ...changes,
  });

const getSentRegisters = app =>
  app.environment.getCommands(BLE_IDS.JK02_32S).map(({ bytes }) => bytes[4]);

/** Connects to a BMS that sends one cell frame, and after it only what the test passes to `notify`. */
async function renderAppWithScriptedBms() {
  let central;
  const app = await renderConnectedApp({
    hasPresets: false,
    prepare({ clock, environment }) {
      const delays = { cellFramePeriodMs: HOUR_MS };
      const bms = createSimulatedBms({
        ...BMS_PRESETS.JK02_32S,
        clock,
        delays,
      });
      environment.addPeripheral({
        ...bms,
        connect(connectingCentral) {
          central = connectingCentral;
          return bms.connect(central);
        },
      });
    },
  });
  const notify = (...notifications) =>
    app.perform(() =>
      notifications.forEach(bytes => central.notify(JK_CHARACTERISTIC, bytes)),
    );
  return { ...app, notify };
}

/** Returns the 300 bytes that remain of `frame` and the start of `nextFrame` when bytes 200 to 219 are lost. */
function spliceWithValidChecksum(frame, nextFrame) {
  for (;;) {
    const splicedBytes = Uint8Array.of(
      ...frame.subarray(0, 200),
      ...frame.subarray(220),
      ...nextFrame.subarray(0, 20),
    );
    if (hasValidChecksum(splicedBytes)) {
      return splicedBytes;
    }
    // A lost byte reaches the spliced bytes only through the checksum of its frame.
    frame[210]++;
    sealFrame(frame);
  }
}

test('a frame that passes the checksum despite a lost notification is dropped, and the next is shown', async () => {
  const app = await renderAppWithScriptedBms();
  const nextFrame = createCellFrame({ packV: 52.22 });
  const splicedBytes = spliceWithValidChecksum(
    createCellFrame({ packV: 51.11 }),
    nextFrame,
  );

  await app.notify(...splitBytes([splicedBytes], 20));
  expectNotOnScreen('51.11 V');

  await app.notify(...splitBytes([nextFrame.subarray(20)], 20));
  expectOnScreen('52.22 V');
});

test('a frame and 84 bytes of the next in one notification are both shown', async () => {
  const app = await renderAppWithScriptedBms();
  const frame = createCellFrame({ packV: 51.11 });
  const nextFrame = createCellFrame({ packV: 52.22 });

  await app.notify(concatBytes(frame, nextFrame.subarray(0, 84)));
  expectOnScreen('51.11 V');

  await app.notify(nextFrame.subarray(84));
  expectOnScreen('52.22 V');
});

test('AT lines between frames are no bad frames', async () => {
  const app = await renderAppWithScriptedBms();

  await app.notify(...Array(10).fill(AT_LINE));
  expectNotOnScreen('The signal is garbled');

  await app.notify(concatBytes(AT_LINE, createCellFrame({ packV: 51.11 })));
  expectOnScreen('51.11 V');
});

test('a probe at 0 °C is shown, and unused slots at 0 or −200 °C are not', async () => {
  const app = await renderAppWithScriptedBms();
  // Probe 2 holds −200 °C. The unflagged probes 3 to 5 are at offsets 254 to 259.
  const frame = createCellFrame({ tempsC: [0] }).fill(0, 254, 260);

  await app.notify(sealFrame(frame));
  await app.openTab('Advanced');

  expect(within(getLabeledValue('Sensor 1')).getByText('0.0 °C')).toBeVisible();
  expectNotOnScreen(/^Sensor [2-5]$/);
});

describe('notifications that stop without a disconnect event', () => {
  test('grey out the values, which then recover', async () => {
    const app = await renderConnectedApp();
    await app.perform(() => app.faults.stall('untilReconnect'));

    await app.advanceTime(10000);
    expect(isTileGrey('Voltage')).toBe(true);

    await app.advanceTime(10000);
    expect(isTileGrey('Voltage')).toBe(false);
    expectOnScreen('Connected');
  });

  test('resume on the same link if the BMS answers one more request', async () => {
    const app = await renderConnectedApp();
    await app.perform(() => app.faults.stall('untilRequest'));

    await app.advanceTime(20000);

    expect(isTileGrey('Voltage')).toBe(false);
    expect(getSentRegisters(app)).toEqual([0x97, 0x96, 0x96]);
  });
});

test('the BMS, which beeps at each command, gets two commands per connection', async () => {
  const app = await renderConnectedApp();

  for (const tabName of ['Cells', 'Advanced', 'More', 'Dashboard']) {
    await app.openTab(tabName);
    await app.advanceTime(MINUTE_MS / 4);
  }

  expect(getSentRegisters(app)).toEqual([0x97, 0x96]);
});
