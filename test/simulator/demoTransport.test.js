import { range } from 'd3-array';

import { encodeSettingsRequest } from '../../src/protocol/jk/commands';
import { getDemoReading } from '../../src/simulator/demoPack';
import {
  createDemoTransport,
  DEMO_BLE_ID,
} from '../../src/simulator/demoTransport';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/timing';
import { connectBmsClient } from '../support/bmsClient';
import { createSimulatedClock } from '../support/simulatedClock';

const START_MS = Date.UTC(2027, 0, 11);

async function streamDemo(startTimeMs, durationMs) {
  const clock = createSimulatedClock(startTimeMs);
  const transport = createDemoTransport({ clock });
  const bleId = DEMO_BLE_ID;
  const client = await connectBmsClient({ clock, transport, bleId });
  await client.sendCommand(encodeSettingsRequest(), durationMs);
  return { clock, client };
}

it('changes the state of charge within 1.1 s at any time of the cycle', async () => {
  const startTimes = range(START_MS, START_MS + 12 * HOUR_MS, MINUTE_MS);
  for (const startTimeMs of startTimes) {
    const { client } = await streamDemo(startTimeMs, 1100);
    const events = client.getEvents('reading');

    expect(events.at(-1).reading.socPct).not.toBe(events[0].reading.socPct);
  }
});

it('streams the demo pack values once the estimate has settled', async () => {
  const { clock, client } = await streamDemo(START_MS, 1020);

  expect(client.getLastReading()).toEqual(getDemoReading(clock.now()));
});
