import parseDecimal from '../../src/utils/parseDecimal';

test.each([
  ['3.4', 3.4],
  ['3,40', 3.4],
  [' 3.4\u00A0', 3.4],
  ['-5', -5],
  ['\u22125,5', -5.5],
  ['- 5', -5],
  ['+2', 2],
  [',5', 0.5],
  ['3.', 3],
])('parses "%s" as %d', (text, expectedNumber) => {
  expect(parseDecimal(text)).toBe(expectedNumber);
});

test.each([
  '',
  ' ',
  '-',
  '.',
  '3.4.0',
  '3,4.0',
  '1e3',
  '0x10',
  'Infinity',
  '3 4',
  '3.4 V',
  '--3',
])('rejects "%s"', text => {
  expect(parseDecimal(text)).toBeNull();
});
