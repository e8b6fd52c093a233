import { getHistoryParameters } from '../../src/config/eventDetails';
import { DAY_MS, MINUTE_MS } from '../../src/utils/timing';

const START_TS = Date.UTC(2027, 0, 5, 8);
const ENTRY = {
  kind: 'cellOvervoltage',
  startTs: START_TS,
  endTs: START_TS + 10 * MINUTE_MS,
  isOngoing: false,
  reading: { currentA: 5, tempsC: [20], cellV: [3.65, 3.4] },
};

test('History shows half an hour before and after a short event', () => {
  expect(getHistoryParameters(ENTRY, START_TS + DAY_MS)).toMatchObject({
    fromTs: START_TS - 30 * MINUTE_MS,
    toTs: START_TS + 40 * MINUTE_MS,
  });
});

test('History shows an ongoing event up to now', () => {
  const nowTs = START_TS + 50 * MINUTE_MS;

  const { toTs } = getHistoryParameters({ ...ENTRY, isOngoing: true }, nowTs);

  expect(toTs).toBe(nowTs);
});

test.each([
  ['cellOvervoltage', 'cellV'],
  ['chargeUndertemperature', 'tempsC'],
  ['packUndervoltage', 'packV'],
  ['dischargeOff', 'currentA'],
])('%s opens the metric %s', (kind, metric) => {
  expect(getHistoryParameters({ ...ENTRY, kind }, START_TS).metric).toBe(
    metric,
  );
});
