/** Whether the values of a LiveDevice count towards its bank's totals. */
export const isPackLive = ({ snapshot, status }) =>
  snapshot !== null && !status.isStale;

/** Returns the sum of the values that are not null, or null if there is none. */
function sumKnownValues(values) {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0
    ? null
    : knownValues.reduce((sum, value) => sum + value);
}

function computeWeightedSocPct(readings) {
  const packs = readings.filter(
    ({ socPct, capacityAh }) => socPct !== null && capacityAh > 0,
  );
  if (packs.length === 0) {
    return null;
  }
  return (
    sumKnownValues(packs.map(pack => pack.socPct * pack.capacityAh)) /
    sumKnownValues(packs.map(pack => pack.capacityAh))
  );
}

/**
 * @param {import('../types/battery').Reading[]} readings One for each live pack.
 * @returns {import('../types/bank').BankTotals}
 */
export function computeBankTotals(readings) {
  const sumField = key => sumKnownValues(readings.map(reading => reading[key]));
  return {
    socPct: computeWeightedSocPct(readings),
    currentA: sumField('currentA'),
    powerW: sumField('powerW'),
    remainingAh: sumField('remainingAh'),
    capacityAh: sumField('capacityAh'),
  };
}
