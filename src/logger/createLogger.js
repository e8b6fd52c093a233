import { SETUP_WINDOW_S } from '../protocol/logger/limits';
import { SECOND_MS } from '../utils/timing';
import { createBmsMonitor } from './bms/bmsMonitor';
import { createBootClock } from './bootClock';
import { createConfigStore } from './configStore';
import { createCommands } from './phone/commands';
import { createPhoneSession } from './phone/phoneSession';
import { createRecorder } from './recorder';
import { openRecordLog } from './storage/recordLog';

/**
 * Starts the logger for one boot. It runs until the power is cut.
 *
 * @param {import('../types/logger').LoggerPlatform} platform
 */
export function createLogger(platform) {
  const { clock } = platform;
  const sessions = new Set();
  let setupWindowEndMs = 0;

  const configStore = createConfigStore(platform.keyValueStorage);
  const log = openRecordLog(platform);
  const bootClock = createBootClock(platform, log.getNewestRecordHeader());
  const recorder = createRecorder({ clock, log, bootClock, configStore });
  const bmsMonitor = createBmsMonitor({
    platform,
    configStore,
    recorder,
    onStateChange: state =>
      sessions.forEach(session => session.reportBmsState(state)),
    onFrame: (type, frame) =>
      sessions.forEach(session => session.relayFrame(type, frame)),
    onIdle: () => sessions.forEach(session => session.resumeBatch()),
  });
  const commands = createCommands({
    platform,
    log,
    bootClock,
    configStore,
    recorder,
    bmsMonitor,
    isSetupWindowOpen: () =>
      configStore.getConfig().target === null || clock.now() < setupWindowEndMs,
  });
  bmsMonitor.openLink();

  return {
    openSetupWindow() {
      setupWindowEndMs = clock.now() + SETUP_WINDOW_S * SECOND_MS;
    },

    /**
     * Call this when a phone has connected.
     *
     * @param {{getMtu: () => number, sendPacket: (packet: Uint8Array) => void}} link
     * @returns {{receivePacket: (packet: Uint8Array) => void, close: () => void}}
     */
    openSession(link) {
      const session = createPhoneSession({
        ...link,
        commands,
        canReadLog: () => !bmsMonitor.isBusy(),
      });
      sessions.add(session);
      return {
        receivePacket: session.receivePacket,
        close() {
          sessions.delete(session);
          session.close();
        },
      };
    },
  };
}
