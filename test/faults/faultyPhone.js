import { seedStorage } from '../../dev/seedStorage';
import { DEFAULT_PROFILE } from '../../src/config/profile';
import { createServices } from '../../src/services/createServices';
import { createStore } from '../../src/store/createStore';
import { connectBank } from '../../src/store/slices/banksSlice';
import {
  selectStartup,
  startServices,
  stopServices,
} from '../../src/store/slices/startupSlice';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/timing';
import { createTestPhone } from '../support/testPhone';
import { createFaultyDatabase } from './faultyDatabase';

export const LOGGING_INTERVAL_S = 60;
const DATABASE_DELAY_MS = 700;

async function seedBank({ platformAdapters }, packs) {
  const { bankService, deviceService } = await seedStorage(platformAdapters, {
    preferences: { retentionDays: 30 },
    devices: packs.map(({ bleId, protocol }) => ({
      name: bleId,
      bleId,
      protocol,
      serialNumber: bleId,
      profile: { ...DEFAULT_PROFILE, loggingIntervalS: LOGGING_INTERVAL_S },
    })),
  });
  const devices = deviceService.getDevices();
  const bankId = await bankService.saveBank({
    name: 'Bank',
    deviceIds: devices.map(({ id }) => id),
  });
  return { bankId, devices };
}

/** Makes `bleTransport` count its open adapter-state subscriptions, and returns the getter. */
function trackAdapterSubscriptions(bleTransport) {
  const { subscribeToAdapterState } = bleTransport;
  const listeners = new Set();
  bleTransport.subscribeToAdapterState = listener => {
    const unsubscribe = subscribeToAdapterState(listener);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  };
  return () => listeners.size;
}

/**
 * Creates a test phone with `packs` saved as one bank. It runs the app's services and store without
 * screens, and keeps in `exitReports` what each launch left behind.
 */
export async function createFaultyPhone(packs, getDatabaseFault) {
  const phone = await createTestPhone({ hasPresets: false });
  const { clock, environment, platformAdapters } = phone;
  const { appState, bleTransport } = platformAdapters;
  packs.forEach(pack => environment.addBms(pack.bmsOptions));
  const { bankId, devices } = await seedBank(phone, packs);
  const countAdapterListeners = trackAdapterSubscriptions(bleTransport);
  const exitReports = [];
  let launch = null;

  async function countLinks() {
    const results = await Promise.allSettled(
      packs.map(({ bleId }) => bleTransport.readRssi(bleId)),
    );
    return results.filter(({ status }) => status === 'fulfilled').length;
  }

  const connectPacks = () => launch.store.dispatch(connectBank(bankId));

  /** Like a user, it tries again after a failed start and then opens the bank. */
  async function launchApp() {
    const database = createFaultyDatabase({
      clock,
      database: platformAdapters.database,
      getFault: getDatabaseFault,
      delayMs: DATABASE_DELAY_MS,
    });
    const services = createServices({ ...platformAdapters, database });
    const store = createStore(services);
    launch = { database, services, store };
    while (!selectStartup(store.getState()).isReady) {
      await Promise.all([
        store.dispatch(startServices()),
        clock.advanceTime(20 * SECOND_MS),
      ]);
    }
    connectPacks();
  }

  async function exitApp({ isKilled }) {
    const { database, services, store } = launch;
    const listenerErrorCounts = devices.map(
      ({ id }) => services.connectionService.getCounters(id).listenerErrorCount,
    );
    if (isKilled) {
      database.terminate();
    }
    store.dispatch(stopServices());
    launch = null;
    // Long enough for delayed database operations only.
    await clock.advanceTime(getDatabaseFault() === 'delay' ? MINUTE_MS : 0);
    exitReports.push({
      listenerErrorCounts,
      timerCount: clock.getTimerCount(),
      linkCount: await countLinks(),
      subscriptionCount: appState.getListenerCount() + countAdapterListeners(),
      storeReference: new WeakRef(store),
    });
  }

  return {
    ...phone,
    devices,
    exitReports,
    connectPacks,
    countLinks,
    launchApp,
    exitApp,
    getStore: () => launch.store,
  };
}
