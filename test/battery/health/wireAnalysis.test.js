import { analyzeWires } from '../../../src/battery/health/wireAnalysis';

const findSuspects = (cellR, wireWarnings = null) =>
  analyzeWires({ cellR, wireWarnings }).suspectIndexes;

test('wires of different lengths are not suspect', () => {
  expect(findSuspects([42, 55, 61, 74, 88])).toEqual([]);
});

test('a wire with twice the median resistance is suspect', () => {
  expect(findSuspects([58, 55, 190, 57])).toEqual([2]);
});

test('a wire that the BMS warns about is suspect', () => {
  expect(findSuspects([58, 55, 0, 57], [false, false, true, false])).toEqual([
    2,
  ]);
});

test.each([[null], [[]], [[0, 0, 0, 0]]])(
  'unmeasured wires (%j) give no analysis',
  cellR => {
    expect(analyzeWires({ cellR, wireWarnings: null })).toBeNull();
  },
);
