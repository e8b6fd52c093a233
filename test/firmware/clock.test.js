import { createClock } from '../../firmware/adapters/clock';
import { DAY_MS } from '../../src/utils/timing';
import { createSimulatedClock } from '../support/simulatedClock';
import { createFakeTimeModules } from './fakes/fakeSdk';

test('the uptime is right after 60 days, although the ticks wrap and nothing reads it', async () => {
  const simulatedClock = createSimulatedClock();
  const clock = createClock(createFakeTimeModules(simulatedClock, 2 ** 31 - 5));

  await simulatedClock.advanceTime(60 * DAY_MS);

  expect(clock.now()).toBe(60 * DAY_MS);
});
