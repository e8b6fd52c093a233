import { sum as sumValues } from 'd3-array';
import { getHeapSpaceStatistics, setFlagsFromString } from 'v8';
import { runInNewContext } from 'vm';
import { loadTimeline } from '../../src/store/slices/eventsSlice';
import { loadHealthReport } from '../../src/store/slices/healthSlice';
import { loadOverview } from '../../src/store/slices/historySlice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/timing';
import { flushPromises } from '../support/simulatedClock';
import { createFaultyPhone } from './faultyPhone';
import { createPack, hashIntegers, PACKS } from './packModel';

export const RUN_DURATION_MS = 24 * HOUR_MS;

/** The app is not restarted between these times, because a restart would free what it leaked. */
const EARLY_HEAP_TIME_MS = 8 * HOUR_MS;
const LATE_HEAP_TIME_MS = 20 * HOUR_MS;

const RESTART_NAMES = ['restart', 'killDuringWrites'];
/** One series: the store keeps the last chart, which grows as the day fills. */
const HISTORY_SELECTION = { source: 'all', metric: 'packV', rangeKey: 'day' };

async function collectGarbage() {
  await flushPromises();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

/** Leaves out machine code, which depends on the compiler's timing. SQLite's memory is not on the heap. */
async function measureHeapBytes() {
  await collectGarbage();
  return sumValues(
    getHeapSpaceStatistics().filter(
      space => !space.space_name.startsWith('code'),
    ),
    space => space.space_used_size,
  );
}

/** Returns the faults and user actions by name. Each receives a random Device. */
function createActions(phone, pickInteger, setDatabaseFaults) {
  const { clock, faults, platformAdapters } = phone;
  const dispatch = action => phone.getStore().dispatch(action);

  /** Applies `setFault(true)` for a random time below `limitMs`. */
  async function holdFault(limitMs, setFault) {
    setFault(true);
    await clock.advanceTime(pickInteger(limitMs));
    setFault(false);
  }

  const holdDatabaseFaults = (databaseFaults, limitMs = 4 * MINUTE_MS) =>
    holdFault(limitMs, isOn => setDatabaseFaults(isOn ? databaseFaults : []));

  return {
    linkLoss: ({ bleId }) => faults.dropLink(bleId),
    stall: ({ bleId }) => faults.stall('untilRequest', bleId),
    stallUntilReconnect: ({ bleId }) => faults.stall('untilReconnect', bleId),
    corruptFrames: ({ bleId }) => faults.corruptFrames(pickInteger(9), bleId),
    lostNotifications: ({ bleId }) =>
      faults.loseNotifications(pickInteger(12), bleId),
    async outOfRange({ bleId }) {
      await holdFault(13 * MINUTE_MS, isOn => faults.setInRange(!isOn, bleId));
      phone.connectPacks();
    },
    bluetoothOff: () =>
      holdFault(3 * MINUTE_MS, isOn => faults.setBluetoothOn(!isOn)),
    background: () =>
      holdFault(5 * MINUTE_MS, isOn =>
        platformAdapters.appState.setForeground(!isOn),
      ),
    databaseOutage: () => holdDatabaseFaults(['error']),
    sporadicDatabaseErrors: () => holdDatabaseFaults(['error', null, null]),
    slowDatabase: () => holdDatabaseFaults(['delay']),
    openScreens({ id: deviceId }) {
      const nowTs = clock.now();
      dispatch(loadOverview({ deviceId, selection: HISTORY_SELECTION, nowTs }));
      dispatch(loadTimeline({ deviceId, entryCount: 20 }));
      dispatch(loadHealthReport(deviceId));
    },
    async restart() {
      await phone.exitApp({ isKilled: false });
      setDatabaseFaults(['error', null, null, null, null]);
      await phone.launchApp();
      setDatabaseFaults([]);
    },
    async killDuringWrites() {
      setDatabaseFaults(['delay']);
      await clock.advanceTime(MINUTE_MS - (clock.now() % MINUTE_MS));
      await clock.advanceTime(pickInteger(12 * SECOND_MS));
      await phone.exitApp({ isKilled: true });
      setDatabaseFaults([]);
      await phone.launchApp();
    },
  };
}

/** Runs the app for a simulated day with a random action every few minutes, and exits it. */
export async function runFaultyDay(seed) {
  // V8 would otherwise free the bytecode of Jest's start-up during the run, which can hide a leak.
  setFlagsFromString('--no-flush-bytecode');
  let drawIndex = 0;
  let databaseFaults = [];
  const pickInteger = limit => hashIntegers(limit, seed, drawIndex++);
  const pickItem = items => items[pickInteger(items.length)];
  const packs = PACKS.map(pack => createPack(pack, seed, RUN_DURATION_MS));
  const phone = await createFaultyPhone(packs, () => pickItem(databaseFaults));
  const actions = createActions(phone, pickInteger, newFaults => {
    databaseFaults = newFaults;
  });
  const allNames = Object.keys(actions);
  const namesInOneLaunch = allNames.filter(
    name => !RESTART_NAMES.includes(name),
  );
  const unusedNames = new Set(allNames);
  const startTs = phone.clock.now();
  let maxLinkCount = 0;

  async function runActionsUntil(elapsedMs, actionNames) {
    while (phone.clock.now() - startTs < elapsedMs) {
      await phone.clock.advanceTime(pickInteger(3 * MINUTE_MS));
      maxLinkCount = Math.max(maxLinkCount, await phone.countLinks());
      const name = pickItem(actionNames);
      unusedNames.delete(name);
      await actions[name](pickItem(phone.devices));
    }
  }

  await phone.launchApp();
  await runActionsUntil(EARLY_HEAP_TIME_MS - HOUR_MS, allNames);
  await runActionsUntil(EARLY_HEAP_TIME_MS, namesInOneLaunch);
  const earlyHeapBytes = await measureHeapBytes();
  await runActionsUntil(LATE_HEAP_TIME_MS, namesInOneLaunch);
  const heapGrowthBytes = (await measureHeapBytes()) - earlyHeapBytes;
  await runActionsUntil(RUN_DURATION_MS, allNames);
  await phone.exitApp({ isKilled: false });
  await collectGarbage();

  return {
    phone,
    packs,
    maxLinkCount,
    heapGrowthBytes,
    unusedActionNames: [...unusedNames],
  };
}
