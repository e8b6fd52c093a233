import { range } from 'd3-array';

import { createReplayPeripheral } from '../../../dev/devices/replayPeripheral';
import { getDemoReading } from '../../../src/simulator/demoPack';
import { encodeCellFrame } from '../../../src/simulator/frameEncoder';
import { createSimulatedTransport } from '../../../src/simulator/simulatedTransport';
import { connectBmsClient } from '../../support/bmsClient';
import { createSimulatedClock } from '../../support/simulatedClock';

/** A capture of cell frames only, in which `cycles` is the frame's index. */
function createCapture(frameCount) {
  const notifications = range(frameCount).map(cycles =>
    encodeCellFrame('JK02_24S', { ...getDemoReading(0), cycles }),
  );
  return { model: 'JK-B1A20S15P', firmwareVersion: '10.07', notifications };
}

async function replayCapture(capture) {
  const clock = createSimulatedClock();
  const bleId = 'replay';
  const peripherals = [
    createReplayPeripheral({ clock, bleId, name: 'Replay', capture }),
  ];
  const transport = createSimulatedTransport({ clock, peripherals });
  const client = await connectBmsClient({ clock, transport, bleId });
  await client.startStream();
  await clock.advanceTime(10000);
  return client;
}

it('replays the frames in order and then repeats the last one', async () => {
  const client = await replayCapture(createCapture(3));
  const cycles = client.getEvents('reading').map(event => event.reading.cycles);

  expect(cycles.slice(0, 6)).toEqual([0, 1, 2, 2, 2, 2]);
});

it('reaches the end of a long recording within 10 s', async () => {
  const client = await replayCapture(createCapture(400));

  expect(client.getLastReading().cycles).toBe(399);
});

it('builds missing device info from the metadata', async () => {
  const client = await replayCapture(createCapture(1));

  expect(client.getEvents('deviceInfo')[0].deviceInfo).toMatchObject({
    model: 'JK-B1A20S15P',
    hwVersion: '',
    fwVersion: '10.07',
  });
});
