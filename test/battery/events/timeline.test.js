import { buildTimeline } from '../../../src/battery/events/timeline';

const createSpan = (source, intervalS, offsetMs) => ({
  source,
  kind: 'cellOvervoltage',
  startTs: 100000 + offsetMs,
  lastTs: 195000 + offsetMs,
  endTs: 200000 + offsetMs,
  isStartObserved: true,
  intervalS,
  reading: {},
});

test.each([-25000, 25000])(
  'an alarm that both sources saw is one occurrence with a logger clock error of %i ms',
  offsetMs => {
    const spans = [
      createSpan('phone', 5, 0),
      createSpan('logger', 5, offsetMs),
    ];

    expect(buildTimeline(spans, [])).toMatchObject([
      { occurrenceCount: 1, endTs: 200000 },
    ]);
  },
);
