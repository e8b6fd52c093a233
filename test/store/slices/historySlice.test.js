import { configureStore } from '@reduxjs/toolkit';
import history, {
  discardOverview,
  loadOverview,
  selectHasLoadFailed,
  selectOverview,
} from '../../../src/store/slices/historySlice';

const DEVICE_ID = 'house';
const EMPTY_HISTORY = {
  statistics: { selection: null, metrics: { currentA: null } },
};

/** Creates a store whose history queries wait until the test settles them. */
function createControlledStore() {
  const queries = {};
  const services = {
    deviceService: { getKeptDevices: () => [] },
    historyService: {
      loadHistory: ({ metric }) =>
        new Promise((resolve, reject) => {
          queries[metric] = { resolve: () => resolve(EMPTY_HISTORY), reject };
        }),
    },
  };
  const store = configureStore({
    reducer: { history },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });

  async function startLoad(metric) {
    const request = store.dispatch(
      loadOverview({
        deviceId: DEVICE_ID,
        selection: { metric, rangeKey: 'hour' },
        nowTs: 0,
      }),
    );
    await new Promise(setImmediate);
    return {
      resolve: () => Promise.all([queries[metric].resolve(), request]),
      reject: () =>
        Promise.all([
          queries[metric].reject(new Error('disk I/O error')),
          request,
        ]),
    };
  }
  return { store, startLoad };
}

test('a stale response does not replace a newer one', async () => {
  const { store, startLoad } = createControlledStore();
  const staleLoad = await startLoad('packV');
  const latestLoad = await startLoad('socPct');

  await latestLoad.resolve();
  await staleLoad.resolve();

  expect(selectOverview(store.getState(), DEVICE_ID).metric).toBe('socPct');
});

test('a slow response is shown while a newer request is pending', async () => {
  const { store, startLoad } = createControlledStore();
  const slowLoad = await startLoad('packV');
  await startLoad('socPct');

  await slowLoad.resolve();

  expect(selectOverview(store.getState(), DEVICE_ID).metric).toBe('packV');
});

test('a stale failure is ignored', async () => {
  const { store, startLoad } = createControlledStore();
  const staleLoad = await startLoad('packV');
  const latestLoad = await startLoad('socPct');

  await latestLoad.resolve();
  await staleLoad.reject();

  expect(selectHasLoadFailed(store.getState(), DEVICE_ID)).toBe(false);
});

test('a response that arrives after the screen closed is dropped', async () => {
  const { store, startLoad } = createControlledStore();
  const load = await startLoad('packV');

  store.dispatch(discardOverview(DEVICE_ID));
  await load.resolve();

  expect(selectOverview(store.getState(), DEVICE_ID)).toBeNull();
});
