import CodedError from '../../../src/utils/CodedError';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/timing';
import {
  createConnectionFixture,
  STARTUP_DURATION_MS,
} from '../../support/connectionFixture';

let fixture;
let clock;
let faults;
let service;
let deviceId;

const getStatus = () => service.getStatus(deviceId);

/** Drops the link and makes each attempt fail at once. Returns the attempts' times since the loss. */
function refuseConnections() {
  const lostAt = clock.now();
  const attemptTimesS = [];
  fixture.bleTransport.connect = async () => {
    attemptTimesS.push((clock.now() - lostAt) / 1000);
    throw new CodedError('connectFailed', 'Refused by the test.');
  };
  faults.dropLink();
  return attemptTimesS;
}

/** Lets time pass without running a timer, as a paused app experiences it. */
function pauseApp(durationMs) {
  fixture.appState.setForeground(false);
  clock.setTime(clock.now() + durationMs);
  fixture.appState.setForeground(true);
  return clock.advanceTime(0);
}

beforeEach(async () => {
  fixture = await createConnectionFixture();
  ({ clock, faults, connectionService: service } = fixture);
  deviceId = await fixture.launchWithBms();
});

describe('link loss', () => {
  test('announces the next attempt and withdraws the session', () => {
    faults.dropLink();
    expect(getStatus()).toMatchObject({
      state: 'reconnecting',
      reason: 'linkLost',
      nextRetryAt: clock.now() + 2000,
      isProtocolConfirmed: false,
    });
    expect(service.getSession(deviceId)).toBeNull();
  });

  test('retries after 2, 4, 8, 16 and 30 s, then every 30 s', async () => {
    const attemptTimesS = refuseConnections();
    await clock.advanceTime(2 * MINUTE_MS);
    expect(attemptTimesS).toEqual([2, 6, 14, 30, 60, 90, 120]);
  });

  test('goes offline after 10 min and stops trying', async () => {
    refuseConnections();
    await clock.advanceTime(10 * MINUTE_MS - 1);
    expect(getStatus().state).toBe('reconnecting');
    await clock.advanceTime(1);
    expect(getStatus()).toMatchObject({ state: 'offline', nextRetryAt: null });
    expect(clock.getTimerCount()).toBe(0);
  });

  test('still goes offline when the phone time is set back', async () => {
    refuseConnections();
    clock.setTime(clock.now() - HOUR_MS);
    await clock.advanceTime(11 * MINUTE_MS);
    expect(getStatus().state).toBe('offline');
  });

  test('a reconnection restarts the schedule', async () => {
    faults.setInRange(false);
    await clock.advanceTime(MINUTE_MS);
    faults.setInRange(true);
    await clock.advanceTime(MINUTE_MS);
    faults.dropLink();
    expect(getStatus().nextRetryAt).toBe(clock.now() + 2000);
  });

  test('marks only the first snapshot of the new link', async () => {
    const snapshots = fixture.recordEvents('snapshot');
    faults.dropLink();
    await clock.advanceTime(4200);
    expect(snapshots.map(event => event.isFirstAfterLinkLoss)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('keeps the last snapshot, which is stale after 10 s', async () => {
    const snapshot = service.getSnapshot(deviceId);
    faults.setInRange(false);
    await clock.advanceTime(snapshot.ts + 9999 - clock.now());
    expect(getStatus().isStale).toBe(false);
    await clock.advanceTime(1);
    expect(getStatus().isStale).toBe(true);
    expect(service.getSnapshot(deviceId)).toBe(snapshot);
  });
});

test('connect makes a new attempt for an offline device', async () => {
  faults.setInRange(false);
  await clock.advanceTime(11 * MINUTE_MS);
  faults.setInRange(true);
  service.connect(deviceId);
  await clock.advanceTime(STARTUP_DURATION_MS);
  expect(getStatus()).toMatchObject({ state: 'connected', isStale: false });
});

test('disconnect ends the retries', async () => {
  const attemptTimesS = refuseConnections();
  await service.disconnect(deviceId);
  await clock.advanceTime(MINUTE_MS);
  expect(getStatus().state).toBe('idle');
  expect(attemptTimesS).toEqual([]);
});

test('a stream that stays stalled is reconnected', async () => {
  const statuses = fixture.recordEvents('status');
  faults.stall('untilReconnect');
  await clock.advanceTime(20000);
  expect(statuses).toContainEqual(
    expect.objectContaining({ state: 'reconnecting', reason: 'noResponse' }),
  );
  expect(getStatus()).toMatchObject({ state: 'connected', isStale: false });
});

test('links that never deliver a value also end offline', async () => {
  faults.corruptFrames(Infinity);
  await clock.advanceTime(11 * MINUTE_MS);
  expect(getStatus()).toMatchObject({ state: 'offline', reason: 'noResponse' });
});

describe('after a pause of the app', () => {
  test('old values are stale at once', async () => {
    await pauseApp(MINUTE_MS);
    expect(getStatus().isStale).toBe(true);
  });

  test('an overdue attempt is made at once, before going offline', async () => {
    const attemptTimesS = refuseConnections();
    await pauseApp(HOUR_MS);
    expect(attemptTimesS).toEqual([3600]);
    expect(getStatus().state).toBe('offline');
  });

  test('a time that was set back does not postpone an attempt', async () => {
    const attemptTimesS = refuseConnections();
    await pauseApp(-HOUR_MS);
    await clock.advanceTime(2000);
    expect(attemptTimesS).toHaveLength(1);
  });
});

describe('a cancelled attempt', () => {
  test.each(['resolve', 'reject'])(
    'does not disturb the next one when it is late to %s',
    async outcome => {
      let lateAttempt;
      jest.spyOn(fixture.bleTransport, 'connect').mockImplementationOnce(
        (bleId, { onDisconnect }) =>
          new Promise((resolve, reject) => {
            lateAttempt = { resolve, reject, onDisconnect };
          }),
      );
      faults.dropLink();
      await clock.advanceTime(2000);
      service.connect(deviceId);
      await clock.advanceTime(STARTUP_DURATION_MS);
      const statuses = fixture.recordEvents('status');

      lateAttempt[outcome](new CodedError('bluetoothOff', 'A late result.'));
      lateAttempt.onDisconnect();
      await clock.advanceTime(20000);

      expect(getStatus().state).toBe('connected');
      expect(statuses).toEqual([]);
    },
  );

  test('has released the link before the next one connects', async () => {
    const { disconnect } = fixture.bleTransport;
    fixture.bleTransport.disconnect = bleId =>
      new Promise(resolve =>
        clock.setTimeout(() => resolve(disconnect(bleId)), 1000),
      );
    const statuses = fixture.recordEvents('status');
    service.disconnect(deviceId);
    service.connect(deviceId);
    await clock.advanceTime(STARTUP_DURATION_MS);
    expect([...new Set(statuses.map(({ state }) => state))]).toEqual([
      'idle',
      'connecting',
      'connected',
    ]);
  });
});
