import { WINDOW_PACKET_COUNT } from '../../src/protocol/logger/channel';
import { getDemoReading } from '../../src/simulator/demoPack';
import { createSimulatedFlash } from '../../src/simulator/simulatedStorage';
import { MINUTE_MS } from '../../src/utils/timing';
import {
  UART_CONFIG,
  createHistory,
  createLoggerHarness,
  getSequences,
  listSequences,
  waitForResult,
} from '../support/loggerHarness';

async function prepareBatch(harness, phoneOptions) {
  const phone = harness.connectPhone(phoneOptions);
  await phone.setTime(harness.clock.now());
  const { logId } = await phone.getStatus();
  return { phone, request: { logId, cursor: 0 } };
}

test('2,000 records are served in four batches of 500', async () => {
  const { batches, records } = await createLoggerHarness({
    history: createHistory(2000),
  }).syncLog();

  expect(batches.map(batch => batch.records.length)).toEqual([
    500, 500, 500, 500,
  ]);
  expect(getSequences(records)).toEqual(listSequences(1, 2000));
});

test('a cursor at the newest record yields an empty batch', async () => {
  const { batches } = await createLoggerHarness({
    history: createHistory(20),
  }).syncLog({ cursor: 20 });

  expect(batches).toEqual([
    { records: [], target: null, cursor: 20, lostCount: 0, hasMore: false },
  ]);
});

test('a record holds the reading of its time', async () => {
  const harness = createLoggerHarness({ history: createHistory(1) });
  const ts = harness.clock.now() - MINUTE_MS;
  const reading = getDemoReading(ts);

  const { records, batches } = await harness.syncLog();

  expect(batches[0].target).toEqual(UART_CONFIG.target);
  expect(records[0]).toMatchObject({
    ts,
    intervalS: 60,
    packV: expect.closeTo(reading.packV, 3),
    currentA: expect.closeTo(reading.currentA, 3),
    socPct: reading.socPct,
    cellV: reading.cellV.map(voltage => expect.closeTo(voltage, 3)),
  });
});

test.each([23, 24, 100, 185, 247])('packets fit MTU %i', async mtu => {
  const harness = createLoggerHarness({ history: createHistory(60) });
  const packetLengths = [];
  function alterPacket(packet) {
    packetLengths.push(packet.length);
    return packet;
  }

  const { records } = await harness.readLog(
    harness.connectPhone({ mtu, alterPacket }),
  );

  expect(records).toHaveLength(60);
  expect(Math.max(...packetLengths)).toBe(mtu - 3);
});

test('a 16-cell record takes at most 85 bytes on the air at MTU 247', async () => {
  const getReading = timeMs => ({
    ...getDemoReading(timeMs),
    cellV: Array(16).fill(3.3),
    tempsC: Array(5).fill(20),
  });
  const harness = createLoggerHarness({
    history: createHistory(2000, { getReading }),
  });
  const phone = harness.connectPhone();

  await harness.readLog(phone);

  expect(phone.getAirByteCount() / 2000).toBeLessThanOrEqual(85);
});

test('reading from a cursor reads the same amount of flash in a short and a long log', async () => {
  async function countReadBytes(recordCount) {
    const flash = createSimulatedFlash(384);
    const harness = createLoggerHarness({
      flash,
      history: createHistory(recordCount),
    });
    const read = jest.spyOn(flash, 'read');
    await harness.syncLog({ cursor: recordCount - 1 });
    return read.mock.calls.reduce((sum, [, byteCount]) => sum + byteCount, 0);
  }

  expect(await countReadBytes(10000)).toBe(await countReadBytes(100));
});

test('the logger stops sending when its packets are not acknowledged', async () => {
  const harness = createLoggerHarness({ history: createHistory(500) });
  let lostPacketCount = null;
  function alterPacket(packet) {
    if (lostPacketCount === null) {
      return packet;
    }
    lostPacketCount++;
    return null;
  }
  const { phone, request } = await prepareBatch(harness, { alterPacket });
  lostPacketCount = 0;

  await expect(phone.readBatch(request)).rejects.toMatchObject({
    code: 'timeout',
  });
  expect(lostPacketCount).toBeLessThanOrEqual(WINDOW_PACKET_COUNT);
});

describe.each([
  ['a lost packet', () => null],
  [
    'an altered packet',
    packet =>
      packet.map((byte, index) =>
        index === packet.length - 1 ? byte ^ 1 : byte,
      ),
  ],
])('%s at any index of a batch', (name, damagePacket) => {
  test.each([23, 247])(
    'fails the batch at MTU %i, and a retry on the same link succeeds',
    async mtu => {
      const recordCount = mtu === 23 ? 5 : 40;
      const harness = createLoggerHarness({
        history: createHistory(recordCount),
      });
      let packetIndex = 0;
      let damagedIndex = null;
      const isFragment = packet => packet.length > 1;
      const alterPacket = packet =>
        isFragment(packet) && packetIndex++ === damagedIndex
          ? damagePacket(packet)
          : packet;
      const { phone, request } = await prepareBatch(harness, {
        mtu,
        alterPacket,
      });
      packetIndex = 0;
      const expectedBatch = await phone.readBatch(request);
      const packetCount = packetIndex;

      for (damagedIndex = 0; damagedIndex < packetCount; damagedIndex++) {
        packetIndex = 0;
        await expect(phone.readBatch(request)).rejects.toMatchObject({
          code: expect.stringMatching(/corruptBatch|timeout/),
        });
        expect(await phone.readBatch(request)).toEqual(expectedBatch);
      }
    },
  );
});

test('cancelBatch ends the running batch', async () => {
  const harness = createLoggerHarness({ history: createHistory(500) });
  const { phone, request } = await prepareBatch(harness);

  const batchError = phone.client.readBatch(request).catch(error => error);
  await phone.cancelBatch();

  expect(await waitForResult(harness.clock, batchError)).toMatchObject({
    code: 'cancelled',
  });
});

test('a cursor beyond the newest record is refused', async () => {
  const harness = createLoggerHarness({ history: createHistory(5) });

  await expect(harness.syncLog({ cursor: 6 })).rejects.toMatchObject({
    code: 'invalidCursor',
  });
});
