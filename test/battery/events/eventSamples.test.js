import { createFrameDebouncer } from '../../../src/battery/events/eventSamples';

/** Debounces one frame a character, where `A` has an alarm, and returns the samples in the same notation. */
function debouncePattern(pattern, getTs = index => index * 500) {
  const debounceFrame = createFrameDebouncer();
  return [...pattern]
    .map((symbol, index) =>
      debounceFrame(
        { ts: getTs(index), alarms: symbol === 'A' ? ['cellOvervoltage'] : [] },
        index === 0,
      ),
    )
    .filter(Boolean)
    .map(({ kinds }) => (kinds.length > 0 ? 'A' : '.'))
    .join('');
}

test('an alarm in a single frame is removed', () => {
  expect(debouncePattern('.A.A..')).toBe('.....');
});

test('an alarm in two frames is kept from its first frame', () => {
  expect(debouncePattern('.AA...')).toBe('.AA..');
});

test('a single frame without the alarm does not end it', () => {
  expect(debouncePattern('AA.AA..')).toBe('AAAAA.');
});

test('frames on both sides of a silence are not consecutive', () => {
  const getTs = index => index * 500 + (index >= 2 ? 60000 : 0);

  expect(debouncePattern('.AA..', getTs)).toBe('...');
});
