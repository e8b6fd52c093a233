import { buildPointDelete } from './pointRepository';
import { buildRollupDelete } from './rollupStatements';
import { formatInteger } from './sqlLiterals';

/** Table `history_erasure` lists the erased devices whose points and rollups are still stored. */
export function createErasureRepository(database) {
  return {
    /** Resolves with the key of one such device, or with null. */
    async loadPendingDeviceKey() {
      const [row] = await database.executeSql(
        'SELECT device_key FROM history_erasure LIMIT 1',
      );
      return row?.device_key ?? null;
    },

    /** `beforeTs` must be on a bucket boundary of every rollup level. */
    deleteRowsBefore: (deviceKey, beforeTs) =>
      database.executeBatch([
        buildPointDelete(deviceKey, beforeTs),
        buildRollupDelete(deviceKey, beforeTs),
      ]),

    completeErasure: deviceKey =>
      database.executeSql(
        `DELETE FROM history_erasure WHERE device_key = ${formatInteger(
          deviceKey,
        )}`,
      ),
  };
}
