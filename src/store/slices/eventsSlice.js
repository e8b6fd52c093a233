import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

const INITIAL_TIMELINE = {
  /** @type {import('../../types/events').TimelineEntry[]|null} */
  entries: null,
  hasMore: false,
  hasFailed: false,
};

export const loadTimeline = createAsyncThunk(
  'events/loadTimeline',
  ({ deviceId, entryCount }, { extra: { eventService } }) =>
    eventService.loadTimeline(deviceId, entryCount),
);

/** `revision` counts changes to the stored events, so that an open timeline reloads. */
const eventsSlice = createSlice({
  name: 'events',
  initialState: { revision: 0, byDeviceId: {} },
  reducers: {
    eventsChanged(state) {
      state.revision++;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loadTimeline.fulfilled, (state, { meta, payload }) => {
        state.byDeviceId[meta.arg.deviceId] = { ...payload, hasFailed: false };
      })
      .addCase(loadTimeline.rejected, (state, { meta }) => {
        state.byDeviceId[meta.arg.deviceId] = {
          ...INITIAL_TIMELINE,
          hasFailed: true,
        };
      }),
});

export function subscribeToServices({ eventService }, dispatch) {
  eventService.on('changed', () =>
    dispatch(eventsSlice.actions.eventsChanged()),
  );
}

export const selectEventsRevision = state => state.events.revision;

export const selectTimeline = (state, deviceId) =>
  state.events.byDeviceId[deviceId] ?? INITIAL_TIMELINE;

export default eventsSlice.reducer;
