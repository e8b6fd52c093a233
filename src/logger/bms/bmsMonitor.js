import { createTimer } from '../../utils/timer';
import { SECOND_MS } from '../../utils/timing';
import { openBleBmsLink } from './bleBmsLink';
import { openUartBmsLink } from './uartBmsLink';

/** Holds the configured link to the BMS, and passes its readings to the recorder. */
export function createBmsMonitor({
  platform,
  configStore,
  recorder,
  onStateChange,
  onFrame,
  onIdle,
}) {
  const releaseTimer = createTimer(platform.clock);
  let link = null;
  let state = 'unconfigured';
  let startupFrames = {};
  let isScanning = false;

  function setState(newState) {
    if (newState !== state) {
      state = newState;
      onStateChange(state);
    }
  }

  function handleLinkLoss(newState = 'connecting') {
    startupFrames = {};
    recorder.markLinkLoss();
    setState(newState);
  }

  const linkListeners = {
    onReading(reading) {
      setState('connected');
      recorder.addReading(reading);
    },
    onDeviceInfo: ({ serialNumber }) =>
      configStore.setSerialNumber(serialNumber),
    onFrame(type, frame) {
      if (type !== 'reading') {
        startupFrames[type] = frame;
      }
      onFrame(type, frame);
    },
    onLinkLoss: handleLinkLoss,
    onIdle,
  };

  function closeLink() {
    releaseTimer.cancel();
    link?.close();
    link = null;
    onIdle();
  }

  function openLink() {
    const { linkMode, target } = configStore.getConfig();
    closeLink();
    if (target === null) {
      return;
    }
    handleLinkLoss();
    if (linkMode === 'uart') {
      link = openUartBmsLink(platform, linkListeners);
    } else if (!isScanning) {
      link = openBleBmsLink(platform, target.address, linkListeners);
    }
  }

  function usesBle() {
    const { linkMode, target } = configStore.getConfig();
    return linkMode === 'ble' && target !== null;
  }

  return {
    openLink,
    getState: () => state,
    isBusy: () => link?.isBusy() ?? false,

    /** The device-info and settings frames, which a BMS sends only at the start of a link. */
    getStartupFrames: () => Object.values(startupFrames),

    /** Leaves the BMS's only Bluetooth connection to others for `durationS`; 0 takes it back. */
    releaseLink(durationS) {
      if (usesBle() && durationS > 0) {
        closeLink();
        handleLinkLoss('released');
        releaseTimer.start(durationS * SECOND_MS, openLink);
      } else if (state === 'released') {
        openLink();
      }
    },

    /** The radio cannot scan while it is connecting, so the attempts pause during `scan`. */
    async runScan(scan) {
      isScanning = true;
      if (usesBle() && state === 'connecting') {
        closeLink();
      }
      try {
        return await scan();
      } finally {
        isScanning = false;
        if (link === null && state === 'connecting') {
          openLink();
        }
      }
    },
  };
}
