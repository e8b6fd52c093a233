import { SERIES } from '../../database/history/series';
import { loadChart, selectSeries } from './chartQuery';
import { loadEnergy } from './energyQuery';
import { combineSummaries, loadSummaries } from './summaryQuery';

const listMetrics = seriesList => [
  ...new Set(seriesList.map(({ metric }) => metric)),
];

const describeSeries = seriesList => ({
  metrics: listMetrics(seriesList),
  cellCount: seriesList.filter(({ metric }) => metric === 'cellV').length,
});

const convertToSession = ({ openUntilTs, ...session }, nowTs) => ({
  ...session,
  id: `${session.type}-${session.startTs}`,
  isInProgress:
    openUntilTs !== null && nowTs >= session.startTs && nowTs <= openUntilTs,
});

/**
 * Loads the History of `range`, with a chart of `chartedSeries`.
 *
 * @returns {Promise<import('../../types/history').History>}
 */
export async function loadHistory(
  repositories,
  deviceKey,
  source,
  range,
  { chartedSeries, nowTs },
) {
  const { rollupRepository, sessionRepository } = repositories;
  const [overview, { pointCount, summaryBySeries }, [energy], sessions] =
    await Promise.all([
      rollupRepository.loadOverview(deviceKey, source),
      loadSummaries(repositories, deviceKey, source, range),
      loadEnergy(repositories, deviceKey, source, [range]),
      sessionRepository.loadSessions(deviceKey, range),
    ]);
  const isInRange = series => summaryBySeries.has(series);
  const chart = await loadChart(
    repositories,
    deviceKey,
    source,
    range,
    chartedSeries.filter(isInRange),
  );

  return {
    extent: overview.extent,
    availableSeries: describeSeries(
      SERIES.filter(
        series => isInRange(series) || overview.newestSeries.includes(series),
      ),
    ),
    chart,
    statistics: {
      ...energy,
      pointCount,
      metrics: Object.fromEntries(
        listMetrics(SERIES).map(metric => [
          metric,
          combineSummaries(summaryBySeries, selectSeries({ metric })),
        ]),
      ),
      selection: combineSummaries(summaryBySeries, chartedSeries),
    },
    sessions: sessions.map(session => convertToSession(session, nowTs)),
  };
}
