import { range as createRange } from 'd3-array';
import { integrateSegments, sumEnergy } from '../../src/battery/energy';
import { createEventSample } from '../../src/battery/events/eventSamples';
import { createSpanTracker } from '../../src/battery/events/eventSpans';
import { buildTimeline } from '../../src/battery/events/timeline';
import { listGaps, markGaps } from '../../src/battery/gaps';
import { detectSessions } from '../../src/battery/sessions';
import { getDemoReading } from '../../src/simulator/demoPack';
import { MINUTE_MS } from '../../src/utils/timing';
import { START_TIME_MS } from './readings';

/** A record each minute for twelve hours, with one lost link and a recurring alarm. */
const RECORDS = createRange(720).map(minute => {
  const ts = START_TIME_MS + minute * MINUTE_MS;
  return {
    ...getDemoReading(ts),
    ts,
    intervalS: 60,
    isFirstAfterLinkLoss: minute === 300,
    alarms: minute % 200 < 5 ? ['cellOvervoltage'] : [],
  };
});

export const findGaps = () => listGaps(markGaps(RECORDS));

export const findSessions = () => detectSessions(markGaps(RECORDS));

export const integrateEnergy = () => [
  sumEnergy(integrateSegments(markGaps(RECORDS))),
];

export function buildEventTimeline() {
  const tracker = createSpanTracker('logger');
  const spans = RECORDS.flatMap(record =>
    tracker.addSample(createEventSample(record)),
  );
  return buildTimeline([...new Set(spans)], []);
}
