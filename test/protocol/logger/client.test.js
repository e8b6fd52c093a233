import { createChannel } from '../../../src/protocol/logger/channel';
import { createLoggerClient } from '../../../src/protocol/logger/client';
import { createSimulatedClock } from '../../support/simulatedClock';

function createClient(writePacket) {
  const clock = createSimulatedClock();
  return {
    clock,
    client: createLoggerClient({ clock, mtu: 247, writePacket }),
  };
}

test('a records message that holds no record fails the batch', async () => {
  const { client } = createClient(async packet => peer.receivePacket(packet));
  const peer = createChannel({
    getMtu: () => 247,
    sendPacket: client.receivePacket,
    onMessage: ({ requestId }) =>
      peer.sendMessage({
        type: 'records',
        requestId,
        body: Uint8Array.of(1, 2, 3),
      }),
  });

  await expect(client.readBatch({ logId: 1, cursor: 0 })).rejects.toMatchObject(
    { code: 'corruptBatch' },
  );
});

test('a failed write rejects the pending request and later ones, and leaves no timer', async () => {
  const error = new Error('link lost');
  const { clock, client } = createClient(() => Promise.reject(error));

  await expect(client.getStatus()).rejects.toBe(error);
  await expect(client.getStatus()).rejects.toBe(error);
  expect(clock.getTimerCount()).toBe(0);
});
