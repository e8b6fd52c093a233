import fc from 'fast-check';
import { createChannel } from '../../src/protocol/logger/channel';
import { SETUP_WINDOW_S } from '../../src/protocol/logger/limits';
import {
  BLE_CONFIG,
  UART_CONFIG,
  createHistory,
  createLoggerHarness,
} from '../support/loggerHarness';

const NEW_CONFIG = { ...UART_CONFIG, intervalS: 30 };
const createHarness = () => createLoggerHarness({ history: createHistory(20) });

describe('the setup window', () => {
  test.each(['setConfig', 'eraseLog', 'scanTargets'])(
    '%s is refused outside it and changes nothing',
    async command => {
      const phone = createHarness().connectPhone();
      const expectedStatus = await phone.getStatus();

      await expect(phone[command](NEW_CONFIG)).rejects.toMatchObject({
        code: 'setupWindowClosed',
      });
      expect(await phone.getStatus()).toEqual(expectedStatus);
    },
  );

  test('permits a configuration that persists across a restart', async () => {
    const { logger, connectPhone } = createHarness();

    logger.pressButton();
    await connectPhone().setConfig(NEW_CONFIG);
    logger.restart();

    expect(await connectPhone().getStatus()).toMatchObject({
      config: NEW_CONFIG,
    });
  });

  test('closes at a restart', async () => {
    const { logger, connectPhone } = createHarness();

    logger.pressButton();
    logger.restart();

    expect(await connectPhone().getStatus()).toMatchObject({
      isSetupWindowOpen: false,
    });
  });

  test('closes after its duration', async () => {
    const { clock, logger, connectPhone } = createHarness();

    logger.pressButton();
    await clock.advanceTime(SETUP_WINDOW_S * 1000);

    await expect(connectPhone().eraseLog()).rejects.toMatchObject({
      code: 'setupWindowClosed',
    });
  });

  test('is open until the first configuration', async () => {
    const phone = createLoggerHarness({ config: null }).connectPhone();

    expect(await phone.getStatus()).toMatchObject({
      bmsState: 'unconfigured',
      isSetupWindowOpen: true,
    });
    expect(await phone.setConfig(BLE_CONFIG)).toMatchObject({
      bmsState: 'connecting',
      isSetupWindowOpen: false,
    });
  });
});

test('scanTargets lists the BMSs in range', async () => {
  const candidates = await createLoggerHarness({ config: null })
    .connectPhone()
    .scanTargets();

  expect(candidates).toMatchObject([
    { address: 'bms-1', name: 'Pack 1' },
    { address: 'bms-2', name: 'Pack 2' },
  ]);
});

test('connection attempts resume after a scan', async () => {
  const { clock, logger, connectPhone } = createLoggerHarness({
    config: BLE_CONFIG,
  });
  const phone = connectPhone();
  logger.pressButton();

  await phone.scanTargets();
  expect((await phone.getStatus()).bmsState).toBe('connecting');
  await clock.advanceTime(3000);
  expect((await phone.getStatus()).bmsState).toBe('connected');
});

test.each([
  ['an interval of 0', { ...UART_CONFIG, intervalS: 0 }],
  ['an unknown link mode', { ...UART_CONFIG, linkMode: 'can' }],
  ['no target', { ...UART_CONFIG, target: null }],
  ['Bluetooth without an address', { ...UART_CONFIG, linkMode: 'ble' }],
])('a configuration with %s is refused', async (name, config) => {
  const phone = createLoggerHarness({ config: null }).connectPhone();

  await expect(phone.setConfig(config)).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

describe('malformed input', () => {
  test('arbitrary packets leave the log readable', async () => {
    const packetsArbitrary = fc.array(fc.uint8Array({ maxLength: 244 }), {
      maxLength: 60,
    });
    const { clock, connectPhone, syncLog } = createHarness();

    await fc.assert(
      fc.asyncProperty(packetsArbitrary, async packets => {
        const { link } = connectPhone();
        packets.forEach(packet => link.write(null, packet));
        await clock.advanceTime(100);
        link.close();
        expect((await syncLog()).records).toHaveLength(20);
      }),
    );
  });

  test('a request with arbitrary fields gets one answer and no internal error', async () => {
    const commands = [
      'getStatus',
      'setTime',
      'readBatch',
      'cancelBatch',
      'setRelay',
      'releaseBms',
      'setConfig',
      'eraseLog',
      'constructor',
      '__proto__',
    ];
    const value = fc.jsonValue({ maxDepth: 2 });
    const config = fc.oneof(
      value,
      fc.record({
        linkMode: fc.constant('ble'),
        intervalS: fc.constant(5),
        target: value,
      }),
    );
    const bodyArbitrary = fc.record(
      {
        command: fc.oneof(value, fc.constantFrom(...commands)),
        config,
        timeMs: value,
        logId: value,
        cursor: value,
        durationS: value,
        isEnabled: value,
      },
      { requiredKeys: ['command'] },
    );
    const { clock, logger } = createLoggerHarness({ config: null });
    const answers = [];
    const channel = createChannel({
      getMtu: () => 247,
      sendPacket: packet => link.write(null, packet),
      onMessage: message => answers.push(message),
    });
    const link = logger.connect({
      mtu: 247,
      notify: (address, packet) => channel.receivePacket(packet),
    });

    await fc.assert(
      fc.asyncProperty(bodyArbitrary, async body => {
        answers.length = 0;
        channel.sendMessage({ type: 'request', requestId: 9, body });
        await clock.advanceTime(1000);
        expect(answers).toMatchObject([{ requestId: 9 }]);
        expect(answers[0].body.code).not.toBe('internalError');
      }),
      { numRuns: 500 },
    );
  });
});
