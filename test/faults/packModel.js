import { range as createRange, sum as sumValues } from 'd3-array';
import { MINUTE_MS } from '../../src/utils/timing';

/** Far below a real BMS's rate, to bound the run's CPU time. One lost frame is not yet a stall. */
const FRAME_PERIOD_MS = 4000;

const LOAD_PHASE_MS = 17 * MINUTE_MS;
const ALARM_PHASE_MS = 3 * MINUTE_MS;
const LOAD_CURRENTS_MA = [25000, 4000, 0, -3000, -40000];
const ALARM_KEYS = ['cellOvervoltage', 'chargeOvertemperature'];

export const PACKS = [
  { bleId: 'house', protocol: 'JK02_32S', cellCount: 16 },
  { bleId: 'shed', protocol: 'JK02_32S', cellCount: 8 },
  { bleId: 'boat', protocol: 'JK02_24S', cellCount: 13 },
];

/** Returns an integer below `limit` that is a hash of `integers`. */
export function hashIntegers(limit, ...integers) {
  const modulus = 2 ** 26 - 5;
  const mixInteger = (state, integer) => {
    const value = (state * 31 + (integer % modulus) + 12345) % modulus;
    return (value * value + 7 * value) % modulus;
  };
  return [...integers, 1, 2].reduce(mixInteger, 0) % limit;
}

/**
 * Creates a pack whose reading is a function of time and differs in each frame, so a stored value
 * can be checked without a log on the heap. The frame times go into a buffer outside it.
 */
export function createPack({ cellCount, ...options }, seed, durationMs) {
  const frameTimes = new Float64Array((2 * durationMs) / FRAME_PERIOD_MS);
  const linkTimes = [];
  let frameCount = 0;

  function getReportedReading(ts) {
    const pickInteger = (limit, ...keys) =>
      hashIntegers(limit, seed, cellCount, ...keys);
    const loadIndex = pickInteger(5, Math.floor(ts / LOAD_PHASE_MS));
    const alarmIndex = pickInteger(16, Math.floor(ts / ALARM_PHASE_MS), 1);
    const cellMv = createRange(cellCount).map(
      index => 3200 + pickInteger(200, ts, index),
    );
    return {
      packV: sumValues(cellMv) / 1000,
      currentA: (LOAD_CURRENTS_MA[loadIndex] + pickInteger(700, ts)) / 1000,
      socPct: pickInteger(101, ts, 40),
      tempsC: [41, 42].map(key => (pickInteger(500, ts, key) - 100) / 10),
      cellV: cellMv.map(millivolts => millivolts / 1000),
      alarms: ALARM_KEYS.slice(alarmIndex, alarmIndex + 1),
      chargeFet: true,
      dischargeFet: true,
    };
  }

  return {
    ...options,
    getReportedReading,
    listFrameTimes: () => frameTimes.subarray(0, frameCount),

    /** Returns the time of each link's first frame. */
    listLinkTimes: () => linkTimes,

    bmsOptions: {
      ...options,
      serialNumber: options.bleId,
      settings: { cellCount },
      delays: { cellFramePeriodMs: FRAME_PERIOD_MS },
      getReading(ts, frameIndex) {
        if (frameIndex === 0) {
          linkTimes.push(ts);
        }
        frameTimes[frameCount++] = ts;
        return getReportedReading(ts);
      },
    },
  };
}
