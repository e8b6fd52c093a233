import { createNanoEvents } from 'nanoevents';
import { v4 as createUuid } from 'uuid';
import { canJoinBank, MIN_BANK_PACK_COUNT } from '../../config/banks';
import { createBankRepository } from '../../database/bankRepository';
import { createTaskQueue } from '../../utils/taskQueue';
import { createBankMonitor } from './bankMonitor';

/**
 * Holds the saved Banks and keeps the packs of the selected one connected. The selection is not
 * stored, so a launch connects no bank. Events: `changed` and `findingsChanged`.
 */
export function createBankService({
  clock,
  database,
  bluetoothService,
  connectionService,
  deviceService,
}) {
  const emitter = createNanoEvents();
  const repository = createBankRepository(database);
  const enqueueTask = createTaskQueue();
  const monitor = createBankMonitor({
    clock,
    connectionService,
    onFindingsChange: () => emitter.emit('findingsChanged'),
  });
  let banks = [];
  let selectedBank = null;
  let isStopped = false;
  let subscriptions = [];

  /** A `bankId` that does not exist clears the selection. */
  function publishSelection(bankId) {
    selectedBank = banks.find(({ id }) => id === bankId) ?? null;
    monitor.setPacks(selectedBank?.deviceIds ?? []);
    emitter.emit('changed');
  }

  async function reloadBanks() {
    banks = await repository.listBanks();
    publishSelection(selectedBank?.id);
  }

  function assertValidPacks(deviceIds) {
    const packs = deviceService
      .getDevices()
      .filter(device => canJoinBank(device) && deviceIds.includes(device.id));
    if (packs.length < Math.max(deviceIds.length, MIN_BANK_PACK_COUNT)) {
      throw new Error(
        `deviceIds [${deviceIds}] must be at least ${MIN_BANK_PACK_COUNT} distinct saved BMS devices`,
      );
    }
  }

  /** Shows one permission prompt for all packs. If access is denied, the status of each pack reports it. */
  const requestAccess = () =>
    bluetoothService.ensureAccess({ shouldPrompt: true }).catch(() => {});

  /** Selects a bank and connects those of its packs that are not connected. */
  async function selectBank(bankId) {
    await requestAccess();
    if (!isStopped) {
      publishSelection(bankId);
      selectedBank?.deviceIds.forEach(deviceId =>
        connectionService.connect(deviceId, { shouldPrompt: false }),
      );
    }
  }

  /** Triggers have already updated the tables. If the reload fails, the screens still skip the deleted device. */
  function handleDeviceDeletion() {
    enqueueTask(reloadBanks).catch(() => {});
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),
    getBanks: () => banks,
    getSelectedBankId: () => selectedBank?.id ?? null,
    getFindings: monitor.getFindings,
    selectBank,

    /** Creates a Bank, or replaces the one with `id`. Resolves with the id. */
    saveBank: ({ id = createUuid(), name, deviceIds }) =>
      enqueueTask(async () => {
        assertValidPacks(deviceIds);
        await repository.saveBank({ id, name, deviceIds });
        await reloadBanks();
        return id;
      }),

    deleteBank: id =>
      enqueueTask(async () => {
        await repository.deleteBank(id);
        await reloadBanks();
      }),

    deselectBank: () => publishSelection(null),

    load: () => enqueueTask(reloadBanks),

    start() {
      isStopped = false;
      subscriptions = [
        deviceService.on('deviceDeleted', handleDeviceDeletion),
        connectionService.on('snapshot', monitor.handleDeviceUpdate),
        connectionService.on('status', monitor.handleDeviceUpdate),
      ];
    },

    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      selectedBank = null;
      monitor.setPacks([]);
    },
  };
}
