import { DAY_MS, HOUR_MS } from '../utils/timing';

const IDLE_CURRENT_A = 0.5;
const MAX_ESTIMATE_MS = 100 * DAY_MS;

/** @returns {'charging'|'discharging'|'idle'} */
export function getChargeDirection(currentA) {
  if (Math.abs(currentA) <= IDLE_CURRENT_A) {
    return 'idle';
  }
  return currentA > 0 ? 'charging' : 'discharging';
}

/**
 * Returns the time until the pack is full or empty at `smoothedCurrentA`.
 * It is null when the pack is idle, already there, or does not report its charge.
 *
 * @returns {{target: 'full'|'empty', durationMs: number}|null}
 */
export function estimateRemainingTime(
  { currentA, remainingAh, capacityAh },
  smoothedCurrentA,
) {
  if ([currentA, remainingAh, capacityAh, smoothedCurrentA].includes(null)) {
    return null;
  }
  const direction = getChargeDirection(smoothedCurrentA);
  if (direction === 'idle' || direction !== getChargeDirection(currentA)) {
    return null;
  }
  const isCharging = direction === 'charging';
  const chargeAh = isCharging ? capacityAh - remainingAh : remainingAh;
  const durationMs = (chargeAh / Math.abs(smoothedCurrentA)) * HOUR_MS;
  if (durationMs <= 0 || durationMs > MAX_ESTIMATE_MS) {
    return null;
  }
  return { target: isCharging ? 'full' : 'empty', durationMs };
}
