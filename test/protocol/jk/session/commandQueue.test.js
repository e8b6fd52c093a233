import { createCommandQueue } from '../../../../src/protocol/jk/session/commandQueue';
import CodedError from '../../../../src/utils/CodedError';
import { createSimulatedClock } from '../../../support/simulatedClock';

const ACKNOWLEDGEMENT = { type: 'acknowledgement', status: 1 };
const SETTINGS = { type: 'settings', values: { cellCount: 16 } };
const READ = Uint8Array.of(0x96);
const WRITE = Uint8Array.of(0x22);

let clock;
let writeBytes;
let queue;

const getErrorCode = promise => promise.catch(error => error.code);

function completeSettingsRead() {
  queue.sendRequest(READ, 'settings');
  queue.handleEvent(SETTINGS);
  queue.handleEvent(ACKNOWLEDGEMENT);
}

async function expectNextCommandAfter(delayMs) {
  writeBytes.mockClear();
  await clock.advanceTime(delayMs - 1);
  expect(writeBytes).not.toHaveBeenCalled();
  await clock.advanceTime(1);
  expect(writeBytes).toHaveBeenCalledTimes(1);
}

beforeEach(() => {
  clock = createSimulatedClock();
  writeBytes = jest.fn(async () => {});
  queue = createCommandQueue({ clock, writeBytes });
});

test.each([
  ['before', [SETTINGS, ACKNOWLEDGEMENT]],
  ['after', [ACKNOWLEDGEMENT, SETTINGS]],
])('a response %s its acknowledgement resolves', async (order, events) => {
  const response = queue.sendRequest(READ, 'settings');
  events.forEach(queue.handleEvent);
  expect(await response).toBe(SETTINGS);
});

test('a request follows an acknowledged request after 100 ms', async () => {
  completeSettingsRead();
  queue.sendRequest(READ, 'settings');
  await expectNextCommandAfter(100);
});

test('a missing acknowledgement delays the next request by 1 s more', async () => {
  queue.sendRequest(READ, 'settings');
  queue.sendRequest(READ, 'settings');
  queue.handleEvent(SETTINGS);
  await expectNextCommandAfter(1100);
});

test('a write follows a settings read after 1 s', async () => {
  completeSettingsRead();
  queue.sendWrite(WRITE);
  await expectNextCommandAfter(1000);
});

test('a change of the phone time does not shorten that delay', async () => {
  completeSettingsRead();
  clock.setTime(clock.now() + 60000);
  queue.sendWrite(WRITE);
  await expectNextCommandAfter(1000);
});

test('a read-back follows an acknowledged write after 750 ms', async () => {
  queue.sendWrite(WRITE);
  queue.sendRequest(READ, 'settings');
  queue.handleEvent(ACKNOWLEDGEMENT);
  await expectNextCommandAfter(750);
});

test('an unanswered command times out after 3 s', async () => {
  const handleError = jest.fn();
  queue.sendWrite(WRITE).catch(handleError);
  await clock.advanceTime(2999);
  expect(handleError).not.toHaveBeenCalled();
  await clock.advanceTime(1);
  expect(handleError.mock.calls[0][0].code).toBe('timeout');
});

test('a late acknowledgement does not answer a write that is still waiting', async () => {
  completeSettingsRead();
  const errorCode = getErrorCode(queue.sendWrite(WRITE));
  queue.handleEvent(ACKNOWLEDGEMENT);
  await clock.advanceTime(4000);
  expect(await errorCode).toBe('timeout');
});

test('a transport error rejects its command, and the next one is sent', async () => {
  writeBytes.mockRejectedValueOnce(new CodedError('gattError', 'Status 133'));
  expect(await getErrorCode(queue.sendWrite(WRITE))).toBe('gattError');
  queue.sendRequest(READ, 'settings');
  await expectNextCommandAfter(750);
});

test('a write that is no longer allowed after its delay is not sent', async () => {
  let isReadOnly = false;
  completeSettingsRead();
  const errorCode = getErrorCode(
    queue.sendWrite(WRITE, () => {
      if (isReadOnly) {
        throw new CodedError('readOnly', 'The device is read-only.');
      }
    }),
  );
  isReadOnly = true;
  await clock.advanceTime(1000);
  expect(await errorCode).toBe('readOnly');
  expect(writeBytes).not.toHaveBeenCalledWith(WRITE);
});

test('closing rejects the active, waiting and later commands', async () => {
  const commands = [queue.sendWrite(WRITE), queue.sendWrite(WRITE)];
  queue.close();
  commands.push(queue.sendWrite(WRITE));
  expect(await Promise.all(commands.map(getErrorCode))).toEqual(
    Array(3).fill('notConnected'),
  );
  expect(clock.getTimerCount()).toBe(0);
});
