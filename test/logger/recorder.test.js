import { createRecorder } from '../../src/logger/recorder';

/** Feeds one reading a second at an interval of 5 s, and returns each record's alarms. */
function recordAlarms(alarmsByReading) {
  const records = [];
  let nowMs = 0;
  const recorder = createRecorder({
    clock: { now: () => nowMs },
    log: { appendRecord: record => records.push(record) > 0 },
    bootClock: { getTimestamp: () => ({}) },
    configStore: { getConfig: () => ({ intervalS: 5 }), getTargetId: () => 1 },
  });
  for (const alarms of alarmsByReading) {
    recorder.addReading({ alarms });
    nowMs += 1000;
  }
  return records.map(({ alarms }) => alarms);
}

const ALARMS = ['cellOvervoltage'];

test('an alarm in a single reading is not recorded', () => {
  expect(recordAlarms([[], [], ALARMS, [], [], []])).toEqual([[], []]);
});

test('an alarm that is active when the link starts is in the first record', () => {
  expect(recordAlarms([ALARMS, ALARMS])).toEqual([ALARMS]);
});
