import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/utils/timing';
import { createConnectionFixture } from '../../support/connectionFixture';

const ACTIONS = {
  connect: ({ connectionService }, id) => connectionService.connect(id),
  disconnect: ({ connectionService }, id) => connectionService.disconnect(id),
  dropLink: ({ faults }) => faults.dropLink(),
  leaveRange: ({ faults }) => faults.setInRange(false),
  enterRange: ({ faults }) => faults.setInRange(true),
  disableBluetooth: ({ faults }) => faults.setBluetoothOn(false),
  enableBluetooth: ({ faults }) => faults.setBluetoothOn(true),
  stallStream: ({ faults }) => faults.stall('untilReconnect'),
  corruptFrames: ({ faults }) => faults.corruptFrames(6),
  enterForeground: ({ appState }) => appState.setForeground(true),
};

/** A null delay runs the next action before any promise callback. */
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  delayMs: fc.constantFrom(null, 0, 100, 350, 600, 2100, 11000),
});

async function expectRecoveryAfter(steps) {
  const fixture = await createConnectionFixture();
  const { clock, connectionService, faults } = fixture;
  const deviceId = await fixture.launchWithBms();
  let isConnectionExpected = true;
  for (const { actionName, delayMs } of steps) {
    ACTIONS[actionName](fixture, deviceId);
    if (actionName === 'connect' || actionName === 'disconnect') {
      isConnectionExpected = actionName === 'connect';
    }
    if (delayMs !== null) {
      await clock.advanceTime(delayMs);
    }
  }

  faults.setInRange(true);
  faults.setBluetoothOn(true);
  await clock.advanceTime(MINUTE_MS);
  expect(connectionService.getStatus(deviceId)).toMatchObject(
    isConnectionExpected
      ? { state: 'connected', isStale: false, hasBadFrames: false }
      : { state: 'idle' },
  );

  connectionService.stop();
  await clock.advanceTime(0);
  expect(clock.getTimerCount()).toBe(0);
}

test('any sequence of faults ends in the state that the user last chose', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 12 }),
      expectRecoveryAfter,
    ),
    { seed: 1, numRuns: 60 },
  );
}, 30000);
