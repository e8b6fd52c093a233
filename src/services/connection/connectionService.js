import { createNanoEvents } from 'nanoevents';
import { isBattery } from '../../config/devices';
import CodedError from '../../utils/CodedError';
import { IDLE_STATUS } from './connectionStatus';
import { createDeadlineClock } from './deadlineClock';
import { createDeviceConnection } from './deviceConnection';
import { identifyBms } from './identifyBms';
import { createLastSeenTracker } from './lastSeenTracker';
import { createSessionPool } from './sessionPool';

/**
 * Keeps the active device and every retained device connected. Its events, each called
 * with `(deviceId, payload)`, are `status`, `snapshot`, `deviceInfo`, `settings`,
 * `notification` and `removed`. A `notification` can contain the BMS's passcodes.
 */
export function createConnectionService({
  clock: platformClock,
  appState,
  bleTransport,
  demoTransport,
  bluetoothService,
  deviceService,
}) {
  const clock = createDeadlineClock(platformClock);
  const emitter = createNanoEvents();
  const sessionPool = createSessionPool(clock);
  const lastSeenTracker = createLastSeenTracker(deviceService);
  const connections = new Map();
  const relayTransports = new Map();
  const retentions = new Set();
  let activeDeviceId = null;
  let subscriptions = [];

  const isDemo = deviceId => deviceService.getDevice(deviceId)?.kind === 'demo';

  function addListener(eventName, listener) {
    return emitter.on(eventName, (deviceId, payload) => {
      try {
        listener(deviceId, payload);
      } catch {
        // One feature's failure must not stop the stream for the others.
        const connection = connections.get(deviceId);
        if (connection !== undefined) {
          connection.counters.listenerErrorCount++;
        }
      }
    });
  }

  function openBluetoothSession({ shouldPrompt, onFailure, ...options }) {
    return sessionPool.openSession({
      ...options,
      ensureAccess: () => bluetoothService.ensureAccess({ shouldPrompt }),
      onFailure(error) {
        onFailure(error);
        bluetoothService.reportError(error);
      },
    });
  }

  function openDeviceSession({ id, kind, bleId }, options) {
    if (kind === 'demo') {
      return sessionPool.openSession({
        ...options,
        bleId,
        transport: demoTransport,
      });
    }
    return openBluetoothSession({
      ...options,
      bleId,
      transport: relayTransports.get(id) ?? bleTransport,
      isReadOnly: relayTransports.has(id),
    });
  }

  /** Returns undefined unless `deviceId` is a saved BMS or the demo battery. */
  function getOrCreateConnection(deviceId) {
    const device = deviceService
      .getDevices()
      .filter(isBattery)
      .find(({ id }) => id === deviceId);
    if (device !== undefined && !connections.has(deviceId)) {
      const connection = createDeviceConnection({
        deviceId,
        clock,
        openSession: options => openDeviceSession(device, options),
        getSavedProtocol: () => deviceService.getDevice(deviceId)?.protocol,
        emit: (name, payload) => emitter.emit(name, deviceId, payload),
      });
      connections.set(deviceId, connection);
    }
    return connections.get(deviceId);
  }

  /** Unless the device is connecting or connected, makes an attempt now and restarts the retry schedule. */
  function connect(deviceId, { shouldPrompt = true } = {}) {
    getOrCreateConnection(deviceId)?.connect({ shouldPrompt });
  }

  function disconnectIfUnused(deviceId) {
    const isRetained = [...retentions].some(item => item.deviceId === deviceId);
    if (deviceId !== activeDeviceId && !isRetained) {
      connections.get(deviceId)?.disconnect();
    }
  }

  /** Connects a device that the user did not ask for, if its `autoConnect` permits that. */
  function connectAutomatically(deviceId) {
    if (deviceService.getDevice(deviceId)?.autoConnect) {
      connect(deviceId, { shouldPrompt: false });
    }
  }

  function followActiveDevice(deviceId, { isFallback }) {
    const previousDeviceId = activeDeviceId;
    activeDeviceId = deviceId;
    disconnectIfUnused(previousDeviceId);
    if (isFallback) {
      connectAutomatically(deviceId);
    } else {
      connect(deviceId);
    }
  }

  function removeConnection(deviceId) {
    connections.get(deviceId)?.dispose();
    connections.delete(deviceId);
    relayTransports.delete(deviceId);
    emitter.emit('removed', deviceId);
  }

  function handleBluetoothProblem(problem) {
    for (const [deviceId, connection] of connections) {
      if (!isDemo(deviceId)) {
        connection.handleBluetoothProblem(problem);
      }
    }
  }

  function handleAppStateChange(isForeground) {
    if (isForeground) {
      clock.rescheduleTimers();
    } else {
      // The system can end a background app without notice.
      lastSeenTracker.saveAll();
    }
  }

  const getSession = id => connections.get(id)?.getSession() ?? null;

  return {
    on: addListener,
    connect,
    getSession,
    getStatus: id => connections.get(id)?.getStatus() ?? IDLE_STATUS,
    getSnapshot: id => connections.get(id)?.getSnapshot() ?? null,
    getCounters: id => ({ ...getOrCreateConnection(id)?.counters }),

    /** Resolves when the link is released. */
    disconnect: async deviceId => connections.get(deviceId)?.disconnect(),

    /** Connects a device that need not be active, until the returned function is called. */
    retainConnection(deviceId) {
      const retention = { deviceId };
      retentions.add(retention);
      connect(deviceId, { shouldPrompt: false });
      return () => {
        retentions.delete(retention);
        disconnectIfUnused(deviceId);
      };
    },

    /** Reaches the device through `transport` from now on, or directly again if it is null. */
    setRelayTransport(deviceId, transport) {
      if (transport === (relayTransports.get(deviceId) ?? null)) {
        return;
      }
      const isRelayed = transport !== null;
      if (isRelayed) {
        relayTransports.set(deviceId, transport);
      } else {
        relayTransports.delete(deviceId);
      }
      getOrCreateConnection(deviceId)?.handleTransportChange({ isRelayed });
    },

    async readRssi(deviceId) {
      const session = getSession(deviceId);
      if (session === null) {
        throw new CodedError('notConnected', `${deviceId} is not connected.`);
      }
      return session.readRssi();
    },

    identifyBms(bleId, { signal } = {}) {
      const options = { bleId, transport: bleTransport, shouldPrompt: true };
      const openSession = callbacks =>
        openBluetoothSession({ ...options, ...callbacks });
      return identifyBms({ clock, openSession, signal });
    },

    start() {
      subscriptions = [
        appState.subscribe(handleAppStateChange),
        bluetoothService.on('problem', handleBluetoothProblem),
        deviceService.on('activeDeviceChanged', followActiveDevice),
        deviceService.on('deviceDeleted', removeConnection),
        addListener('snapshot', lastSeenTracker.handleSnapshot),
        addListener('status', lastSeenTracker.handleStatus),
        addListener('deviceInfo', lastSeenTracker.handleDeviceInfo),
      ];
      activeDeviceId = deviceService.getActiveDeviceId();
      connectAutomatically(activeDeviceId);
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      connections.forEach(connection => connection.dispose());
      connections.clear();
      sessionPool.closeSessions();
    },
  };
}
