import { screen } from '@testing-library/react-native';
import { LOGGER_BLE_ID } from '../../../dev/devices/devLogger';
import { createChannel } from '../../../src/protocol/logger/channel';
import { LOGGER_RESPONSE_CHARACTERISTIC } from '../../../src/protocol/logger/gatt';
import { LOGGER_PROTOCOL_VERSION } from '../../../src/protocol/logger/limits';
import { createSimulatedFlash } from '../../../src/simulator/simulatedStorage';
import { openLoggerScreen, renderLoggerApp } from '../../support/loggerApp';

const history = { recordCount: 20 };

/** A Peripheral's `connect` for a logger with the next protocol version. */
function connectNewerLogger({ mtu, notify }) {
  const channel = createChannel({
    getMtu: () => mtu,
    sendPacket: packet => notify(LOGGER_RESPONSE_CHARACTERISTIC, packet),
    onMessage: ({ requestId }) =>
      channel.sendMessage({
        type: 'response',
        requestId,
        body: { protocolVersion: LOGGER_PROTOCOL_VERSION + 1 },
      }),
  });
  return {
    subscribe() {},
    write: (address, packet) => channel.receivePacket(packet),
    close() {},
  };
}

test('a logger with another protocol version asks for an update', async () => {
  const app = await renderLoggerApp({ history });
  await app.press('Back');
  app.environment.getPeripheral(LOGGER_BLE_ID).connect = connectNewerLogger;

  await openLoggerScreen(app);

  expect(
    screen.getByText('This logger’s firmware doesn’t match the app'),
  ).toBeOnTheScreen();
});

test('a record that the flash refused is reported', async () => {
  const flash = createSimulatedFlash(3);
  const app = await renderLoggerApp({ history, flash });
  flash.write = () => {
    throw new Error('Flash write failed');
  };

  app.logger.setCablePlugged(true);
  await app.advanceTime(10000);

  expect(
    screen.getByText('The logger couldn’t store its last record'),
  ).toBeOnTheScreen();
});
