import { createNanoEvents } from 'nanoevents';
import { isOtherBms } from '../../battery/targetMatching';
import { createLoggerRepository } from '../../database/loggerRepository';
import { createDemoLoggerTransport } from '../../simulator/demoLogger';
import { createLoggerController } from './loggerController';
import { createLoggerLink } from './loggerLink';
import { createRelayRouter } from './relayRouter';

/**
 * Syncs and configures the saved loggers, and routes their batteries through the relay.
 * A `loggerId` is a Device id. The demo logger has the id of the demo battery.
 * Events: `changed(statesByLoggerId)` and `directChoiceChanged(batteryIds)`.
 */
export function createLoggerService(dependencies) {
  const { clock, database, bleTransport, bluetoothService, deviceService } =
    dependencies;
  const emitter = createNanoEvents();
  const controllers = new Map();
  const demoTransport = createDemoLoggerTransport({ clock });
  const router = createRelayRouter(dependencies, {
    getLinksByBatteryId,
    onDirectChoiceChange: ids => emitter.emit('directChoiceChanged', ids),
  });
  let storedStates = new Map();
  let unsubscribeFromDevices = null;

  /** The user can assign another BMS's records to a battery, but never its live values. */
  function getLinksByBatteryId() {
    const linksByBatteryId = new Map();
    for (const { link, getState } of controllers.values()) {
      const { status, batteryId } = getState();
      const battery = deviceService.getDevice(batteryId);
      const isSavedBms = battery?.kind === 'bms' && battery.deletedAt === null;
      if (
        isSavedBms &&
        status.config.linkMode === 'ble' &&
        !isOtherBms(status.config.target, battery)
      ) {
        linksByBatteryId.set(batteryId, link);
      }
    }
    return linksByBatteryId;
  }

  function publishState() {
    const entries = [...controllers].map(([id, { getState }]) => [
      id,
      getState(),
    ]);
    emitter.emit('changed', Object.fromEntries(entries));
    router.updateRoutes();
  }

  function createController(device) {
    const access =
      device.kind === 'demo'
        ? { transport: demoTransport, ensureAccess: async () => {} }
        : {
            transport: bleTransport,
            ensureAccess: bluetoothService.ensureAccess,
          };
    return createLoggerController(dependencies, {
      device,
      storedState: storedStates.get(device.key),
      link: createLoggerLink({ ...access, clock, bleId: device.bleId }),
      onChange: publishState,
    });
  }

  /** Keeps one controller for each of `devices`. */
  function setLoggers(devices) {
    const removedControllers = [...controllers.values()].filter(
      ({ device }) => !devices.some(({ id }) => id === device.id),
    );
    for (const { device, getStoredState } of removedControllers) {
      controllers.delete(device.id);
      // The demo logger returns with demo mode.
      storedStates.set(device.key, getStoredState());
    }
    for (const device of devices) {
      if (!controllers.has(device.id)) {
        controllers.set(device.id, createController(device));
      }
    }
    publishState();
    removedControllers.forEach(({ dispose }) => dispose());
    if (!devices.some(({ kind }) => kind === 'demo')) {
      demoTransport.powerOff();
    }
  }

  const followDevices = () =>
    setLoggers(deviceService.getDevices().filter(({ kind }) => kind !== 'bms'));

  const createDelegate = methodName => (loggerId, parameter) =>
    controllers.get(loggerId)[methodName](parameter);

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    getState: createDelegate('getState'),
    watchLogger: createDelegate('watch'),
    reconnectLogger: createDelegate('reconnect'),
    syncLogger: createDelegate('sync'),
    resyncLogger: createDelegate('resync'),
    configureLogger: createDelegate('configure'),
    eraseLog: createDelegate('erase'),
    answerPrompt: createDelegate('answerPrompt'),
    cancelOperation: createDelegate('cancelOperation'),
    releaseBmsForScan: createDelegate('releaseBmsForScan'),
    retainDirectLink: router.retainDirectLink,
    setDirectChoice: router.setDirectChoice,

    /** Sets the relays before the launch connects a battery, so that the phone never takes a logger's link. */
    async load() {
      storedStates = await createLoggerRepository(database).loadStates();
      followDevices();
    },

    start() {
      router.start();
      unsubscribeFromDevices = deviceService.on('changed', followDevices);
      followDevices();
    },

    stop() {
      unsubscribeFromDevices?.();
      router.stop();
      setLoggers([]);
    },
  };
}
