import { LOGGER_BLE_ID } from '../../../dev/devices/devLogger';
import { createSimulatedFlash } from '../../../src/simulator/simulatedStorage';
import { waitForResult } from '../../support/loggerHarness';
import { createLoggerFixture } from '../../support/loggerFixture';

/** Passes each packet from the logger through `fault.alterPacket(packet, dropLink)` on the links opened from now on. */
function interceptPackets(fixture, mtu) {
  const peripheral = fixture.environment.getPeripheral(LOGGER_BLE_ID);
  const { connect } = peripheral;
  const fault = { alterPacket: packet => packet };
  peripheral.mtu = mtu;
  peripheral.connect = central =>
    connect({
      ...central,
      notify(address, packet) {
        const alteredPacket = fault.alterPacket(packet, central.dropLink);
        if (alteredPacket !== null) {
          central.notify(address, alteredPacket);
        }
      },
    });
  return fault;
}

/** A batch ends where the target changes, so two targets make two batches of a short log. */
async function createTwoBatchFixture(mtu) {
  const fixture = await createLoggerFixture({
    batteries: [
      { name: 'House', autoConnect: false },
      { name: 'Boat', protocol: 'JK02_24S', autoConnect: false },
    ],
    history: { recordCount: 3 },
    flash: createSimulatedFlash(3),
    card: null,
  });
  const { clock, logger, loggerService, loggerId, batteryIds } = fixture;
  logger.pressButton();
  await waitForResult(
    clock,
    loggerService.configureLogger(loggerId, { batteryId: batteryIds[1] }),
  );
  fixture.closeScreen();
  logger.restart({ recordCount: 2 });
  await clock.advanceTime(0);
  return Object.assign(fixture, { fault: interceptPackets(fixture, mtu) });
}

const flipLastBit = packet =>
  packet.map((byte, index) => (index === packet.length - 1 ? byte ^ 1 : byte));

const RECORDS_MESSAGE_TYPE = 4;
const FIRST_FRAGMENT_FLAG = 0x40;
const startsRecordsMessage = packet =>
  (packet[0] & FIRST_FRAGMENT_FLAG) !== 0 && packet[1] === RECORDS_MESSAGE_TYPE;

describe('a sync that loses its link', () => {
  it.each([23, 64, 185, 247])(
    'stores each record once after a loss at any packet, at MTU %i',
    async mtu => {
      const fixture = await createTwoBatchFixture(mtu);
      const { database } = fixture.platformAdapters;
      const [houseId, boatId] = fixture.batteryIds;
      const committedCounts = new Set();
      let outcome = 'failed';

      for (let lossIndex = 0; outcome === 'failed'; lossIndex++) {
        let packetIndex = 0;
        fixture.fault.alterPacket = (packet, dropLink) => {
          if (packetIndex++ === lossIndex) {
            dropLink();
          }
          return packet;
        };
        const interruptedSummary = await fixture.sync();
        ({ outcome } = interruptedSummary);
        committedCounts.add(interruptedSummary.importedCount);

        fixture.fault.alterPacket = packet => packet;
        const resumedSummary = await fixture.sync();

        expect([
          interruptedSummary.importedCount + resumedSummary.importedCount,
          (await fixture.loadTimestamps(houseId)).length,
          (await fixture.loadTimestamps(boatId)).length,
        ]).toEqual([5, 3, 2]);

        await database.executeSql('DELETE FROM logger_state');
        for (const batteryId of fixture.batteryIds) {
          await fixture.historyService.deletePointsBefore(
            batteryId,
            fixture.clock.now(),
          );
        }
        await fixture.launch();
      }

      expect([...committedCounts]).toEqual([0, 3, 5]);
    },
    60000,
  );
});

describe('a corrupt batch', () => {
  it('is read again', async () => {
    const fixture = await createTwoBatchFixture(247);
    let isCorrupted = false;
    fixture.fault.alterPacket = packet => {
      if (isCorrupted || !startsRecordsMessage(packet)) {
        return packet;
      }
      isCorrupted = true;
      return flipLastBit(packet);
    };

    expect((await fixture.sync()).importedCount).toBe(5);
    expect(isCorrupted).toBe(true);
  });

  it('is never committed', async () => {
    const fixture = await createTwoBatchFixture(247);
    fixture.fault.alterPacket = packet =>
      startsRecordsMessage(packet) ? flipLastBit(packet) : packet;

    await fixture.sync();

    expect(await fixture.loadTimestamps()).toEqual([]);
    expect(fixture.getState()).toMatchObject({
      errorCode: 'corruptBatch',
      pendingCount: 5,
    });
  });
});
