import { migrateDatabase } from '../database/migrations';
import { createDemoTransport } from '../simulator/demoTransport';
import { createBankService } from './banks/bankService';
import { createBluetoothService } from './connection/bluetoothService';
import { createConnectionService } from './connection/connectionService';
import { createDatabaseService } from './databaseService';
import { createDeviceService } from './devices/deviceService';
import { createScanService } from './devices/scanService';
import { createDiagnosticsService } from './diagnostics/diagnosticsService';
import { createEventService } from './events/eventService';
import { createHealthService } from './health/healthService';
import { createDemoHistoryService } from './history/demoHistoryService';
import { createExportService } from './history/exportService';
import { createHistoryService } from './history/historyService';
import { createRecordingService } from './history/recordingService';
import { createRetentionService } from './history/retentionService';
import { createLoggerService } from './logger/loggerService';
import { createPreferenceService } from './preferenceService';
import { createSettingsService } from './settings/settingsService';

/** In dependency order: a factory receives the platform adapters and the services above it. */
const SERVICE_FACTORIES = {
  preferenceService: createPreferenceService,
  deviceService: createDeviceService,
  bluetoothService: createBluetoothService,
  connectionService: createConnectionService,
  scanService: createScanService,
  historyService: createHistoryService,
  recordingService: createRecordingService,
  retentionService: createRetentionService,
  demoHistoryService: createDemoHistoryService,
  exportService: createExportService,
  settingsService: createSettingsService,
  eventService: createEventService,
  healthService: createHealthService,
  loggerService: createLoggerService,
  bankService: createBankService,
  diagnosticsService: createDiagnosticsService,
};

/**
 * Creates every service. A service can have `load` for its stored state, and `start` and `stop` for background work.
 *
 * @param {import('../types/platform').PlatformAdapters} platformAdapters
 */
export function createServices(platformAdapters) {
  const { clock } = platformAdapters;
  const databaseService = createDatabaseService(platformAdapters.database);
  const { database } = databaseService;
  const demoTransport = createDemoTransport({ clock });
  const services = { databaseService };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({
      ...platformAdapters,
      database,
      demoTransport,
      ...services,
    });
  }

  return {
    ...services,

    /** Loads what the first screen needs. */
    async load() {
      await services.preferenceService.loadPreferences();
      await migrateDatabase(database);
      await services.deviceService.loadDevices();
      for (const service of Object.values(services)) {
        await service.load?.();
      }
    },

    /** Starts background work without waiting for it. */
    start() {
      Object.values(services).forEach(service => service.start?.());
    },

    stop() {
      Object.values(services)
        .reverse()
        .forEach(service => service.stop?.());
    },
  };
}
