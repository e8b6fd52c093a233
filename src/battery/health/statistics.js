const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

export function getMedian(values) {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

export function subtractMedian(values) {
  const median = getMedian(values);
  return values.map(value => value - median);
}

export const getDurationS = bins => sumBy(bins, bin => bin.durationS);

/** Returns the mean of `getValue(bin)`, weighted by each bin's duration. */
export const getTimeMean = (bins, getValue) =>
  sumBy(bins, bin => getValue(bin) * bin.durationS) / getDurationS(bins);

/** Returns `{ cellIndex, deviation }` for each cell, the largest magnitude first. */
export const rankDeviations = deviations =>
  deviations
    .map((deviation, cellIndex) => ({ cellIndex, deviation }))
    .sort(
      (first, second) => Math.abs(second.deviation) - Math.abs(first.deviation),
    );
