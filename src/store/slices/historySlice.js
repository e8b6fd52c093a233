import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';
import { RANGE_DURATIONS_MS } from '../../config/historyOptions';
import { DAY_MS, MINUTE_MS } from '../../utils/timing';
import { padRange } from '../../utils/zoomRange';
import { addLoadCases } from '../addLoadCases';
import { showToast } from './toastSlice';

const DETAIL_MARGIN_RATIO = 0.1;
const MIN_DETAIL_MARGIN_MS = 5 * MINUTE_MS;

const createQuery = (deviceId, { source, metric, cellIndex }, range) => ({
  deviceId,
  source,
  metric,
  cellIndex,
  ...range,
});

/** A preset range ends at `nowTs`, or for a deleted device at its last point. */
async function resolveRange(
  { deviceService, historyService },
  { deviceId, selection, nowTs },
) {
  if (selection.rangeKey === 'custom') {
    return selection.customRange;
  }
  const isDeleted = deviceService
    .getKeptDevices()
    .some(({ id }) => id === deviceId);
  const extent = isDeleted
    ? await historyService.loadExtent(deviceId, selection.source)
    : null;
  const lastTs = extent?.lastTs ?? nowTs;
  return {
    fromTs: lastTs - RANGE_DURATIONS_MS[selection.rangeKey],
    toTs: lastTs + 1,
  };
}

/** Leaves out the days before the first stored point, and ranges that are shorter than a day. */
async function loadDailyEnergy(historyService, query, { extent, statistics }) {
  if (
    statistics.metrics.currentA === null ||
    query.toTs - query.fromTs < DAY_MS
  ) {
    return [];
  }
  const fromTs = Math.max(query.fromTs, startOfDay(extent.firstTs).getTime());
  return historyService.loadDailyEnergy({ ...query, fromTs });
}

/** Loads the HistoryOverview of `selection`. */
export const loadOverview = createAsyncThunk(
  'history/loadOverview',
  async ({ deviceId, selection, nowTs }, { extra: services }) => {
    const { historyService } = services;
    const range = await resolveRange(services, { deviceId, selection, nowTs });
    const query = createQuery(deviceId, selection, range);
    const history = await historyService.loadHistory(query);
    return {
      ...history,
      range,
      metric: selection.metric,
      summary: history.statistics.selection,
      dailyEnergy: await loadDailyEnergy(historyService, query, history),
    };
  },
);

/** Loads the ChartResult of `zoomRange`. The chart has a margin, so that its lines reach the plot's edges. */
export const loadDetail = createAsyncThunk(
  'history/loadDetail',
  async ({ deviceId, selection, zoomRange }, { extra: { historyService } }) => {
    const chartRange = padRange(
      zoomRange,
      DETAIL_MARGIN_RATIO,
      MIN_DETAIL_MARGIN_MS,
    );
    const [chart, summary] = await Promise.all([
      historyService.loadChart(createQuery(deviceId, selection, chartRange)),
      historyService.loadSummary(createQuery(deviceId, selection, zoomRange)),
    ]);
    return { metric: selection.metric, chart, summary };
  },
);

const createExportFailureToast = error =>
  error.code === 'nothingToExport'
    ? {
        tone: 'info',
        titleKey: 'history.export.empty.title',
        messageKey: 'history.export.empty.message',
      }
    : {
        tone: 'error',
        titleKey: 'history.export.failed.title',
        messageKey: 'history.export.failed.message',
      };

/** Writes the selected range to a CSV file and shares it. `abort()` on the result cancels it. */
export const exportHistory = createAsyncThunk(
  'history/export',
  async (
    { deviceId, selection, nowTs },
    { dispatch, extra: services, requestId, signal },
  ) => {
    const onProgress = ({ writtenCount, totalCount }) =>
      dispatch(
        exportAdvanced({
          deviceId,
          requestId,
          ratio: writtenCount / totalCount,
        }),
      );
    try {
      const range = await resolveRange(services, {
        deviceId,
        selection,
        nowTs,
      });
      await services.exportService.exportHistory(
        { deviceId, source: selection.source, ...range },
        { onProgress, signal },
      );
    } catch (error) {
      dispatch(showToast(createExportFailureToast(error)));
    }
  },
);

/**
 * Each member is keyed by device id. `revisions` counts changes of the stored history, `overviews` and
 * `details` hold `{ pendingIds, result, hasFailed }`, and `exports` holds `{ requestId, ratio }`.
 */
const historySlice = createSlice({
  name: 'history',
  initialState: { revisions: {}, overviews: {}, details: {}, exports: {} },
  reducers: {
    historyChanged({ revisions }, { payload: deviceId }) {
      revisions[deviceId] = (revisions[deviceId] ?? 0) + 1;
    },
    exportAdvanced({ exports }, { payload: { deviceId, requestId, ratio } }) {
      if (exports[deviceId]?.requestId === requestId) {
        exports[deviceId].ratio = ratio;
      }
    },
    discardOverview({ overviews }, { payload: deviceId }) {
      delete overviews[deviceId];
    },
    discardDetail({ details }, { payload: deviceId }) {
      delete details[deviceId];
    },
  },
  extraReducers(builder) {
    addLoadCases(builder, loadOverview, 'overviews');
    addLoadCases(builder, loadDetail, 'details');
    builder
      .addCase(
        exportHistory.pending,
        ({ exports }, { meta: { arg, requestId } }) => {
          exports[arg.deviceId] = { requestId, ratio: 0 };
        },
      )
      .addMatcher(exportHistory.settled, ({ exports }, { meta }) => {
        if (exports[meta.arg.deviceId]?.requestId === meta.requestId) {
          delete exports[meta.arg.deviceId];
        }
      });
  },
});

const { exportAdvanced, historyChanged } = historySlice.actions;

export const { discardDetail, discardOverview } = historySlice.actions;

export function subscribeToServices(
  { historyService, recordingService },
  dispatch,
) {
  historyService.on('changed', ({ deviceId }) =>
    dispatch(historyChanged(deviceId)),
  );
  recordingService.on('writeFailed', () =>
    dispatch(
      showToast({
        tone: 'error',
        titleKey: 'history.writeFailed.title',
        messageKey: 'history.writeFailed.message',
      }),
    ),
  );
}

export const selectHistoryRevision = ({ history }, deviceId) =>
  history.revisions[deviceId] ?? 0;

export const selectOverview = ({ history }, deviceId) =>
  history.overviews[deviceId]?.result ?? null;

export const selectDetail = ({ history }, deviceId) =>
  history.details[deviceId]?.result ?? null;

export const selectHasLoadFailed = ({ history }, deviceId) =>
  [history.overviews, history.details].some(
    requests => requests[deviceId]?.hasFailed,
  );

/** Returns the written share of the running export, or null without one. */
export const selectExportRatio = ({ history }, deviceId) =>
  history.exports[deviceId]?.ratio ?? null;

export default historySlice.reducer;
