import { isOtherBms } from '../../battery/targetMatching';
import { SECOND_MS } from '../../utils/timing';

const BUTTON_POLL_INTERVAL_MS = SECOND_MS;

/** Sends a command that needs the setup window, and waits for the button while that is closed. */
async function runSetupCommand({ link, operation }, promptType, sendCommand) {
  for (;;) {
    operation.showPrompt({ type: promptType });
    try {
      return await operation.runRequest(sendCommand);
    } catch (error) {
      if (error.code !== 'setupWindowClosed') {
        throw error;
      }
    }
    operation.showPrompt({ type: 'button' });
    let status;
    do {
      await operation.waitForDelay(BUTTON_POLL_INTERVAL_MS);
      status = await operation.runRequest(link.refreshStatus);
    } while (!status.isSetupWindowOpen);
  }
}

/** On Android a `bleId` is the address. On iOS it is a UUID, so the user must choose. */
const hasAddress = (battery, address) =>
  battery !== null &&
  address.toUpperCase().startsWith(battery.bleId.toUpperCase());

async function findBmsAddress(context, battery, name) {
  const { link, operation } = context;
  let address = null;
  while (address === null) {
    const candidates = await runSetupCommand(context, 'scanning', () =>
      link.sendRequest(client => client.scanTargets()),
    );
    const match = candidates.find(item => hasAddress(battery, item.address));
    address =
      match?.address ??
      (await operation.askUser({ type: 'bms', name, candidates }));
  }
  return address;
}

const createTarget = ({ id, name, serialNumber }) => ({
  deviceId: id,
  name,
  address: null,
  serialNumber: serialNumber || null,
});

/** A BMS neither advertises nor accepts the logger while the phone is connected to it. */
async function runWhileDisconnected(connectionService, batteryId, runTask) {
  const wasIdle = connectionService.getStatus(batteryId).state === 'idle';
  await connectionService.disconnect(batteryId);
  try {
    await runTask();
  } finally {
    if (!wasIdle) {
      connectionService.connect(batteryId, { shouldPrompt: false });
    }
  }
}

/** Applies `changes`, any of `{ batteryId, linkMode, intervalS }`. An unconfigured logger needs `batteryId`. */
export async function configureLogger(context, { batteryId, ...changes }) {
  const { connectionService, deviceService, link, operation, store } = context;
  const { config, bmsState } = await operation.runRequest(link.refreshStatus);
  const currentBattery = config.target && store.findBattery(config.target);
  const battery = deviceService.getDevice(batteryId) ?? currentBattery;
  // Choosing the current battery again repeats the scan unless the logger is reading its BMS.
  const keepsTarget =
    batteryId === undefined ||
    (batteryId === currentBattery?.id &&
      bmsState === 'connected' &&
      !isOtherBms(config.target, currentBattery));
  const target = keepsTarget ? config.target : createTarget(battery);
  const newConfig = { ...config, ...changes, target };

  const sendConfig = sentConfig =>
    runSetupCommand(context, 'working', () =>
      link.sendStatusRequest(client => client.setConfig(sentConfig)),
    );

  if (newConfig.linkMode === 'uart' || target.address !== null) {
    await sendConfig(newConfig);
    return;
  }
  await runWhileDisconnected(connectionService, battery?.id, async () => {
    const bleTarget = battery === null ? target : createTarget(battery);
    const address = await findBmsAddress(context, battery, bleTarget.name);
    await sendConfig({ ...newConfig, target: { ...bleTarget, address } });
  });
}

export async function eraseLog(context) {
  await runSetupCommand(context, 'working', () =>
    context.link.sendStatusRequest(client => client.eraseLog()),
  );
}
