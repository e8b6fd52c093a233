import {
  LOGGER_PROTOCOL_VERSION,
  MAX_RELEASE_DURATION_S,
} from '../../protocol/logger/limits';
import CodedError from '../../utils/CodedError';
import { scanTargets } from '../bms/targetScanner';
import { isValidConfig } from '../configStore';
import { iterateBatch } from './batch';

const FIRMWARE_VERSION = '1.0.0';
const MIN_TIME_MS = Date.UTC(2020, 0);
const MAX_TIME_MS = Date.UTC(2100, 0);

const isInRange = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

function assertCondition(isMet, code, message) {
  if (!isMet) {
    throw new CodedError(code, message);
  }
}

const assertValid = (isValid, parameterName) =>
  assertCondition(
    isValid,
    'invalidRequest',
    `Invalid parameter ${parameterName}`,
  );

/**
 * Returns the handlers by command name. A handler takes the request's body and the phone's
 * session, and returns the response's body or throws a CodedError.
 */
export function createCommands({
  platform,
  log,
  bootClock,
  configStore,
  recorder,
  bmsMonitor,
  isSetupWindowOpen,
}) {
  let pendingScan = null;

  const assertSetupWindow = () =>
    assertCondition(
      isSetupWindowOpen(),
      'setupWindowClosed',
      'The command requires a press of the button',
    );

  /** @returns {import('../../types/logger').LoggerStatus} */
  const getStatus = () => ({
    protocolVersion: LOGGER_PROTOCOL_VERSION,
    firmwareVersion: FIRMWARE_VERSION,
    config: configStore.getConfig(),
    bmsState: bmsMonitor.getState(),
    isSetupWindowOpen: isSetupWindowOpen(),
    ...log.getStatus(),
  });

  return {
    getStatus,

    setTime({ timeMs }) {
      assertValid(isInRange(timeMs, MIN_TIME_MS, MAX_TIME_MS), 'timeMs');
      bootClock.setTime(timeMs);
    },

    readBatch({ logId, cursor, skipCard }, session) {
      assertValid(isInRange(cursor, 0, Infinity), 'cursor');
      assertCondition(
        bootClock.isTimeSet(),
        'timeNotSet',
        'readBatch requires setTime',
      );
      assertCondition(
        logId === log.getLogId() && cursor <= log.getNewestSequence(),
        'invalidCursor',
        `Cursor ${cursor} is not in log ${log.getLogId()}`,
      );
      return session.streamBatch(
        iterateBatch({ log, bootClock, configStore }, { cursor, skipCard }),
      );
    },

    cancelBatch: (body, session) => session.cancelBatch(),

    setRelay({ isEnabled }, session) {
      assertValid(typeof isEnabled === 'boolean', 'isEnabled');
      session.setRelay(isEnabled, bmsMonitor.getStartupFrames());
    },

    releaseBms({ durationS }) {
      assertValid(isInRange(durationS, 0, MAX_RELEASE_DURATION_S), 'durationS');
      bmsMonitor.releaseLink(durationS);
    },

    setConfig({ config }) {
      assertSetupWindow();
      assertValid(isValidConfig(config), 'config');
      const previousLinkMode = configStore.getConfig().linkMode;
      const previousTargetId = configStore.getTargetId();
      configStore.setConfig(config);
      const isNewTarget = configStore.getTargetId() !== previousTargetId;
      recorder.restart({ isNewTarget });
      if (isNewTarget || config.linkMode !== previousLinkMode) {
        bmsMonitor.openLink();
      }
      return getStatus();
    },

    async scanTargets() {
      assertSetupWindow();
      pendingScan ??= bmsMonitor
        .runScan(() => scanTargets(platform))
        .finally(() => {
          pendingScan = null;
        });
      return { candidates: await pendingScan };
    },

    eraseLog(body, session) {
      assertSetupWindow();
      session.cancelBatch();
      log.erase();
      return getStatus();
    },
  };
}
