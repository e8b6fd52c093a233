import { computeBankTotals } from './bankTotals';

/** Below either limit, sensor offset and equalising currents outweigh the load. */
const MIN_BANK_C_RATE = 0.02;
const MIN_EXPECTED_CURRENT_A = 2;

/** The ratios of actual to expected current at which a pack's flag is set and cleared. */
const UNDERLOAD_SET_RATIO = 0.5;
const UNDERLOAD_CLEAR_RATIO = 0.65;
const UNDERLOAD_DEBOUNCE_MS = 20000;

/** From here a healthy pack accepts less charging current. */
const TAPER_SOC_PCT = 95;

/** More than the drop in cables, and less than one cell in sixteen. */
const MAX_VOLTAGE_SPREAD_RATIO = 0.05;
const VOLTAGE_DEBOUNCE_MS = 5000;

const CLEARED_FLAG = { isSet: false, pendingSinceTs: null };

/** Returns `flag` after one observation. `isSet` changes once the opposite has been observed for `debounceMs`. */
function debounceFlag(flag, isObserved, { nowTs, debounceMs }) {
  if (isObserved === flag.isSet) {
    return { isSet: flag.isSet, pendingSinceTs: null };
  }
  // The phone's time can be set back.
  const pendingSinceTs = Math.min(flag.pendingSinceTs ?? nowTs, nowTs);
  return nowTs - pendingSinceTs >= debounceMs
    ? { isSet: isObserved, pendingSinceTs: null }
    : { isSet: flag.isSet, pendingSinceTs };
}

/** Returns the current of `pack` over its share by capacity, or null where that ratio has no meaning. */
function computeLoadRatio(pack, bankTotals) {
  const bankCRate = bankTotals.currentA / bankTotals.capacityAh;
  const expectedCurrentA = bankCRate * pack.capacityAh;
  const isNearIdle =
    Math.abs(bankCRate) < MIN_BANK_C_RATE ||
    Math.abs(expectedCurrentA) < MIN_EXPECTED_CURRENT_A;
  const isTapering = bankCRate > 0 && pack.socPct >= TAPER_SOC_PCT;
  return isNearIdle || isTapering ? null : pack.currentA / expectedCurrentA;
}

function isUnderloaded(pack, bankTotals, wasUnderloaded) {
  const loadRatio = computeLoadRatio(pack, bankTotals);
  const limit = wasUnderloaded ? UNDERLOAD_CLEAR_RATIO : UNDERLOAD_SET_RATIO;
  return loadRatio !== null && loadRatio < limit;
}

/** A pack whose BMS has opened a MOSFET is isolated, so its voltage is no evidence. */
function hasVoltageSpread(snapshots) {
  const voltages = snapshots
    .filter(pack => pack.chargeFet !== false && pack.dischargeFet !== false)
    .filter(pack => pack.cellV.length > 0)
    .map(pack => pack.packV);
  if (voltages.length < 2) {
    return false;
  }
  const highestV = Math.max(...voltages);
  return highestV - Math.min(...voltages) > highestV * MAX_VOLTAGE_SPREAD_RATIO;
}

/** Tracks one bank. A finding appears and disappears only after its condition has persisted. */
export function createBankFindingsTracker() {
  let voltageFlag = CLEARED_FLAG;
  let underloadFlags = new Map();

  function updateUnderloadFlags(snapshots, nowTs) {
    const packs = snapshots.filter(
      ({ currentA, capacityAh }) => currentA !== null && capacityAh > 0,
    );
    const bankTotals = computeBankTotals(packs);
    const timing = { nowTs, debounceMs: UNDERLOAD_DEBOUNCE_MS };
    underloadFlags = new Map(
      packs.map(pack => {
        const flag = underloadFlags.get(pack.deviceId) ?? CLEARED_FLAG;
        const isObserved = isUnderloaded(pack, bankTotals, flag.isSet);
        return [pack.deviceId, debounceFlag(flag, isObserved, timing)];
      }),
    );
  }

  return {
    /**
     * @param {import('../types/battery').LiveSnapshot[]} snapshots One for each live pack.
     * @param {number} nowTs
     * @returns {import('../types/bank').BankFindings}
     */
    updateFindings(snapshots, nowTs) {
      const isComparable = snapshots.length >= 2;
      voltageFlag = isComparable
        ? debounceFlag(voltageFlag, hasVoltageSpread(snapshots), {
            nowTs,
            debounceMs: VOLTAGE_DEBOUNCE_MS,
          })
        : CLEARED_FLAG;
      // Packs that are not in parallel have no common load.
      const hasCommonLoad = isComparable && !voltageFlag.isSet;
      updateUnderloadFlags(hasCommonLoad ? snapshots : [], nowTs);
      return {
        underloadedDeviceIds: [...underloadFlags.keys()].filter(
          deviceId => underloadFlags.get(deviceId).isSet,
        ),
        hasVoltageMismatch: voltageFlag.isSet,
      };
    },
  };
}

/** @type {import('../types/bank').BankFindings} */
export const NO_BANK_FINDINGS = {
  underloadedDeviceIds: [],
  hasVoltageMismatch: false,
};
