import { findTargetBattery, getTargetKey } from '../../battery/targetMatching';
import {
  buildCursorStatements,
  createLoggerRepository,
} from '../../database/loggerRepository';

/** @type {import('../../types/loggerSync').StoredLoggerState} */
const INITIAL_STATE = {
  status: null,
  logId: null,
  cursor: 0,
  lastSyncTs: null,
  batteryIdsByTarget: {},
};

/** Holds one logger's StoredLoggerState, and commits its batches. Calls `onChange` after each change. */
export function createLoggerStore(
  { clock, database, deviceService, eventService, historyService },
  { device, storedState = INITIAL_STATE, onChange },
) {
  const repository = createLoggerRepository(database);
  const batteryKind = device.kind === 'demo' ? 'demo' : 'bms';
  let state = storedState;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange();
  }

  /** An erased log restarts its sequences, which invalidates the stored cursor. */
  const getCursor = ({ logId, newestSequence }) =>
    logId === state.logId && state.cursor <= newestSequence ? state.cursor : 0;

  return {
    getState: () => state,
    getCursor,

    countPendingRecords: (status, cursor = getCursor(status)) =>
      status.newestSequence - Math.max(cursor, status.oldestSequence - 1),

    /** A deleted battery whose history was kept still receives its records, until its BMS is saved again. */
    findBattery(target) {
      const savedDevices = deviceService.getDevices();
      const keptDevices = deviceService
        .getKeptDevices()
        .filter(
          kept => !savedDevices.some(({ bleId }) => bleId === kept.bleId),
        );
      const batteries = [...savedDevices, ...keptDevices].filter(
        ({ kind }) => kind === batteryKind,
      );
      return findTargetBattery(target, batteries, state.batteryIdsByTarget);
    },

    async assignBattery(target, batteryId) {
      const batteryIdsByTarget = {
        ...state.batteryIdsByTarget,
        [getTargetKey(target)]: batteryId,
      };
      await repository.saveBatteryIds(device.key, batteryIdsByTarget);
      updateState({ batteryIdsByTarget });
    },

    /** A failure must not stop a sync, and the next link saves the time again. */
    saveLastSeen() {
      // The demo logger shares the Device of the demo battery.
      if (device.kind === 'logger') {
        deviceService
          .updateDevice(device.id, { lastSeenAt: clock.now() })
          .catch(() => {});
      }
    },

    setStatus(status) {
      if (JSON.stringify(status) !== JSON.stringify(state.status)) {
        // The stored status is a cache that each connection refreshes.
        repository.saveStatus(device.key, status).catch(() => {});
        updateState({ status });
      }
    },

    /**
     * Stores `records` and `position` in one transaction, and resolves with the number of new points.
     * The events come first: their import is idempotent, and a moved cursor would never repeat it.
     */
    async commitRecords(batteryId, records, position) {
      await eventService.importLoggerRecords(batteryId, records);
      const { importedCount } = await historyService.importPoints(
        batteryId,
        'logger',
        records,
        { extraStatements: buildCursorStatements(device.key, position) },
      );
      updateState(position);
      return importedCount;
    },

    async commitCursor(position) {
      await repository.saveCursor(device.key, position);
      updateState(position);
    },

    async markSyncComplete() {
      const lastSyncTs = clock.now();
      await repository.saveLastSyncTs(device.key, lastSyncTs);
      updateState({ lastSyncTs });
    },
  };
}
