import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { SERIES } from '../../database/history/series';

const LINE_END = '\r\n';

/** The metrics in the order of their columns. Those with an index get one numbered column a series. */
const COLUMN_FORMATS = {
  packV: { name: 'pack_v', decimalCount: 3 },
  currentA: { name: 'current_a', decimalCount: 3 },
  powerW: { name: 'power_w', decimalCount: 1 },
  socPct: { name: 'soc_pct', decimalCount: null },
  tempsC: { name: 'temp', decimalCount: 1 },
  cellV: { name: 'cell', decimalCount: 3 },
};

/** Returns the series of the CSV columns: the fixed ones, and the sensors and cells of `storedSeries`. */
export const selectCsvSeries = storedSeries =>
  SERIES.filter(
    series =>
      series.metric in COLUMN_FORMATS &&
      (series.index === null || storedSeries.includes(series)),
  );

export function formatCsvHeader(seriesList) {
  const names = seriesList.map(
    ({ metric, index }) =>
      `${COLUMN_FORMATS[metric].name}${index === null ? '' : index + 1}`,
  );
  return ['timestamp', 'source', ...names].join(',') + LINE_END;
}

function formatValue(value, { metric }) {
  const { decimalCount } = COLUMN_FORMATS[metric];
  if (value === null) {
    return '';
  }
  return decimalCount === null ? String(value) : value.toFixed(decimalCount);
}

/** Returns ISO 8601 with the UTC offset that was in force at `ts`. */
const formatTimestamp = ts =>
  formatRFC3339(ts, { fractionDigits: 3 }).replace('Z', '+00:00');

/** Returns the lines of `points`, whose `values` are parallel to `seriesList`. */
export function formatCsvRows(points, seriesList) {
  const lines = points.map(({ ts, source, values }) => {
    const fields = values.map((value, index) =>
      formatValue(value, seriesList[index]),
    );
    return [formatTimestamp(ts), source, ...fields].join(',') + LINE_END;
  });
  return lines.join('');
}
