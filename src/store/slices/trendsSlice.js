import { createSlice } from '@reduxjs/toolkit';
import { METRICS } from '../../config/metrics';

const SAMPLE_INTERVAL_MS = 3000;
const MAX_SAMPLE_COUNT = 20;
const NO_SAMPLES = [];

const TREND_KEYS = Object.keys(METRICS).filter(
  key => METRICS[key].historyMetric,
);

/** The last minute of each device's metrics, for the tiles' sparklines: `state[deviceId][metricKey]` is a number[]. */
const trendsSlice = createSlice({
  name: 'trends',
  initialState: {},
  reducers: {
    snapshotSampled(state, { payload: { snapshot, isFirstAfterLinkLoss } }) {
      const trends = isFirstAfterLinkLoss ? {} : state[snapshot.deviceId] ?? {};
      for (const key of TREND_KEYS) {
        const value = METRICS[key].selectValue(snapshot);
        trends[key] =
          value === null
            ? NO_SAMPLES
            : [...(trends[key] ?? []), value].slice(-MAX_SAMPLE_COUNT);
      }
      state[snapshot.deviceId] = trends;
    },
  },
});

export function subscribeToServices({ connectionService }, dispatch) {
  const lastIntervalIndexes = new Map();
  connectionService.on('snapshot', (deviceId, event) => {
    const intervalIndex = Math.floor(event.snapshot.ts / SAMPLE_INTERVAL_MS);
    if (
      event.isFirstAfterLinkLoss ||
      intervalIndex !== lastIntervalIndexes.get(deviceId)
    ) {
      lastIntervalIndexes.set(deviceId, intervalIndex);
      dispatch(trendsSlice.actions.snapshotSampled(event));
    }
  });
}

export const selectTrend = (state, deviceId, metricKey) =>
  state.trends[deviceId]?.[metricKey] ?? NO_SAMPLES;

export default trendsSlice.reducer;
