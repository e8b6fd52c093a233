import {
  decodeAlarmWord,
  encodeAlarmWord,
} from '../../../src/protocol/jk/alarms';

test('lists alarms in ascending bit order', () => {
  expect(decodeAlarmWord(0x10000805)).toEqual([
    'wireResistance',
    'cellCountMismatch',
    'cellUndervoltage',
    'gpsLocked',
  ]);
});

test('reports undocumented bits as unknown', () => {
  expect(decodeAlarmWord(0xe0000000)).toEqual([
    'unknown29',
    'unknown30',
    'unknown31',
  ]);
});

test.each([0, 0x80000001, 0xffffffff])(
  'encodes the decoded word %i unchanged',
  alarmWord => {
    expect(encodeAlarmWord(decodeAlarmWord(alarmWord))).toBe(alarmWord);
  },
);
