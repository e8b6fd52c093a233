import { BLE_IDS } from '../../../dev/devices/presets';
import {
  createSettingsFixture,
  listStatuses,
  WRITE_DURATION_MS,
} from '../../support/settingsFixture';

const FIRST_KEY = 'maxChargeCurrentA';
const SECOND_KEY = 'maxDischargeCurrentA';
const TWO_CHANGES = { [FIRST_KEY]: 45, [SECOND_KEY]: 90 };

let fixture;

beforeEach(async () => {
  fixture = await createSettingsFixture();
});

const getSentKeys = () => fixture.getSentValues().map(([key]) => key);

function expectFailure(report, failureCode, [firstStatus, secondStatus]) {
  expect(report).toMatchObject({ state: 'failed', failureCode });
  expect(listStatuses(report)).toEqual([
    [FIRST_KEY, firstStatus],
    [SECOND_KEY, secondStatus],
  ]);
  expect(fixture.haptics.notifySuccess).not.toHaveBeenCalled();
}

/** Calls `action` after the first write command has reached the BMS and before its read-back. */
function runAfterFirstCommand(action) {
  const unsubscribe = fixture.connectionService.on('notification', () => {
    if (getSentKeys().length > 0) {
      unsubscribe();
      action();
    }
  });
}

describe.each([
  ['an acknowledged and dropped write', 'dropped', 'dropped'],
  ['a write that times out', 'noAnswer', 'timeout'],
])('%s', (description, kind, failureCode) => {
  test('succeeds on the retry', async () => {
    fixture.faults.failWrites({ kind });

    const report = await fixture.writeValues(TWO_CHANGES);

    expect(report.state).toBe('applied');
    expect(getSentKeys()).toEqual([FIRST_KEY, FIRST_KEY, SECOND_KEY]);
  });

  test('ends the plan after one retry', async () => {
    fixture.faults.failWrites({ kind, count: Infinity });

    const report = await fixture.writeValues(TWO_CHANGES);

    expectFailure(report, failureCode, ['notApplied', 'notApplied']);
    expect(getSentKeys()).toEqual([FIRST_KEY, FIRST_KEY]);
  });
});

test.each(['refused', 'gattError'])(
  '%s ends the plan without a retry',
  async kind => {
    fixture.faults.failWrites({ kind, skipCount: 1 });

    const report = await fixture.writeValues(TWO_CHANGES);

    expectFailure(report, kind, ['applied', 'notApplied']);
    expect(getSentKeys()).toEqual([FIRST_KEY, SECOND_KEY]);
  },
);

test('a stored write without an acknowledgement is not repeated', async () => {
  fixture.faults.failWrites({ kind: 'storedWithoutAnswer' });

  const report = await fixture.writeValues(TWO_CHANGES);

  expect(report.state).toBe('applied');
  expect(getSentKeys()).toEqual([FIRST_KEY, SECOND_KEY]);
});

test('a write whose read-back times out is unconfirmed', async () => {
  runAfterFirstCommand(() => fixture.faults.loseNotifications(Infinity));

  const report = await fixture.writeValues(TWO_CHANGES);

  expectFailure(report, 'timeout', ['unconfirmed', 'notApplied']);
  expect(getSentKeys()).toEqual([FIRST_KEY]);
});

test('a different stored value is reported as a mismatch', async () => {
  fixture.faults.failWrites({
    kind: 'sideEffect',
    changes: { [FIRST_KEY]: 50 },
  });

  const report = await fixture.writeValues(TWO_CHANGES);

  expectFailure(report, 'mismatch', ['notApplied', 'notApplied']);
  expect(report.unexpectedChanges).toEqual([
    { key: FIRST_KEY, oldValue: 140, newValue: 50 },
  ]);
});

describe('a side effect on another setting', () => {
  beforeEach(() => {
    fixture.faults.failWrites({
      kind: 'sideEffect',
      changes: { dischargeEnabled: 0 },
    });
  });

  test('ends the plan and is named', async () => {
    const report = await fixture.writeValues(TWO_CHANGES);

    expectFailure(report, 'sideEffect', ['applied', 'notApplied']);
    expect(report.unexpectedChanges).toEqual([
      { key: 'dischargeEnabled', oldValue: 1, newValue: 0 },
    ]);
  });

  test('is in the change log', async () => {
    await fixture.writeValues(TWO_CHANGES);

    expect(
      await fixture.settingsService.listChanges(fixture.deviceId),
    ).toMatchObject([
      { key: 'dischargeEnabled', origin: 'sideEffect' },
      { key: FIRST_KEY, origin: 'edit' },
    ]);
  });
});

test('link loss between two writes leaves the second unsent, also after the reconnection', async () => {
  fixture.runOnReport(
    report => report.changes[0]?.status === 'applied',
    () => fixture.faults.dropLink(),
  );

  const report = await fixture.writeValues(TWO_CHANGES);

  expectFailure(report, 'disconnected', ['applied', 'notApplied']);
  expect(fixture.connectionService.getStatus(fixture.deviceId).state).toBe(
    'connected',
  );
  expect(getSentKeys()).toEqual([FIRST_KEY]);
});

describe.each([
  ['linkLoss', 'notApplied'],
  ['storedThenLinkLoss', 'applied'],
])('%s during a write', (kind, expectedStatus) => {
  beforeEach(() => {
    fixture.faults.failWrites({ kind });
  });

  test('is unconfirmed', async () => {
    const report = await fixture.writeValues(TWO_CHANGES);

    expectFailure(report, 'notConnected', ['unconfirmed', 'notApplied']);
  });

  test(`is resolved as ${expectedStatus} by the next read`, async () => {
    const onResolved = jest.fn();
    fixture.settingsService.on('changeResolved', onResolved);

    await fixture.writeValues(TWO_CHANGES);

    const expectedChange = { key: FIRST_KEY, status: expectedStatus };
    expect(onResolved.mock.calls).toMatchObject([
      [fixture.deviceId, expectedChange],
    ]);
    expect(
      await fixture.settingsService.listChanges(fixture.deviceId),
    ).toMatchObject([expectedChange]);
  });
});

test('leaving the foreground ends the plan after the current value, even after a quick return', async () => {
  runAfterFirstCommand(() => {
    fixture.appState.setForeground(false);
    fixture.appState.setForeground(true);
  });

  const report = await fixture.writeValues(TWO_CHANGES);

  expectFailure(report, 'leftForeground', ['applied', 'notApplied']);
  expect(getSentKeys()).toEqual([FIRST_KEY]);
});

describe('switching device during a write', () => {
  beforeEach(async () => {
    const otherDeviceId = await fixture.saveBms('JK02_24S', {
      readOnly: false,
    });
    fixture.deviceService.selectDevice(fixture.deviceId);
    await fixture.clock.advanceTime(WRITE_DURATION_MS);
    runAfterFirstCommand(() =>
      fixture.deviceService.selectDevice(otherDeviceId),
    );
  });

  test('verifies the current value and sends no other, to either device', async () => {
    const report = await fixture.writeValues(TWO_CHANGES);

    expectFailure(report, 'deviceSwitched', ['applied', 'notApplied']);
    expect(getSentKeys()).toEqual([FIRST_KEY]);
    expect(fixture.getSettingWrites(BLE_IDS.JK02_24S)).toEqual([]);
  });

  test('releases the first link afterwards', async () => {
    await fixture.writeValues(TWO_CHANGES);

    expect(fixture.connectionService.getStatus(fixture.deviceId).state).toBe(
      'idle',
    );
  });
});
