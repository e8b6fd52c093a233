import { JK_SERVICE_UUID } from '../../protocol/jk/gatt';
import { TARGET_SCAN_DURATION_S } from '../../protocol/logger/limits';
import { SECOND_MS } from '../../utils/timing';

const MAX_CANDIDATE_COUNT = 12;

/** Lists the nearest devices with the JK service. iOS hides addresses, so the phone cannot. */
export function scanTargets({ clock, bleCentral }) {
  return new Promise((resolve, reject) => {
    const candidates = new Map();

    function addCandidate({ bleId, name, rssi }) {
      candidates.set(bleId, {
        address: bleId,
        name: name ?? candidates.get(bleId)?.name ?? null,
        rssi,
      });
    }

    const stopScan = bleCentral.scan([JK_SERVICE_UUID], addCandidate, reject);
    clock.setTimeout(() => {
      stopScan();
      resolve(
        [...candidates.values()]
          .sort((first, second) => second.rssi - first.rssi)
          .slice(0, MAX_CANDIDATE_COUNT),
      );
    }, TARGET_SCAN_DURATION_S * SECOND_MS);
  });
}
