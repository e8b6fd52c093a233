import {
  createBankFindingsTracker,
  NO_BANK_FINDINGS,
} from '../../battery/bankFindings';
import { isPackLive } from '../../battery/bankTotals';

const areFindingsEqual = (first, second) =>
  first.hasVoltageMismatch === second.hasVoltageMismatch &&
  first.underloadedDeviceIds.join() === second.underloadedDeviceIds.join();

/** Keeps a set of packs connected, and calls `onFindingsChange` when their BankFindings change. */
export function createBankMonitor({
  clock,
  connectionService,
  onFindingsChange,
}) {
  const releasesByDeviceId = new Map();
  let tracker = createBankFindingsTracker();
  let findings = NO_BANK_FINDINGS;

  function updateFindings() {
    const liveSnapshots = [...releasesByDeviceId.keys()]
      .map(deviceId => ({
        snapshot: connectionService.getSnapshot(deviceId),
        status: connectionService.getStatus(deviceId),
      }))
      .filter(isPackLive)
      .map(({ snapshot }) => snapshot);
    const nextFindings = tracker.updateFindings(liveSnapshots, clock.now());
    if (!areFindingsEqual(findings, nextFindings)) {
      findings = nextFindings;
      onFindingsChange();
    }
  }

  return {
    getFindings: () => findings,

    /** A pack that is in both the old and the new set keeps its link. */
    setPacks(deviceIds) {
      const removedIds = [...releasesByDeviceId.keys()].filter(
        id => !deviceIds.includes(id),
      );
      const addedIds = deviceIds.filter(id => !releasesByDeviceId.has(id));
      for (const id of removedIds) {
        const releaseConnection = releasesByDeviceId.get(id);
        releasesByDeviceId.delete(id);
        releaseConnection();
      }
      for (const id of addedIds) {
        releasesByDeviceId.set(id, connectionService.retainConnection(id));
      }
      if (removedIds.length + addedIds.length > 0) {
        tracker = createBankFindingsTracker();
        updateFindings();
      }
    },

    handleDeviceUpdate(deviceId) {
      if (releasesByDeviceId.has(deviceId)) {
        updateFindings();
      }
    },
  };
}
