import { isGapBetween } from '../gaps';

/**
 * Turns the samples of one source, in ascending order of `ts`, into EventSpans.
 *
 * @param {'phone'|'logger'} source
 * @param {import('../../types/events').EventSpan[]} [resumedSpans] Stored spans that the first sample can continue or end.
 */
export function createSpanTracker(source, resumedSpans = []) {
  const openSpans = new Map(resumedSpans.map(span => [span.kind, span]));
  let previousSample = null;

  function continueSpan(span, sample) {
    if (isGapBetween({ ts: span.lastTs, intervalS: span.intervalS }, sample)) {
      openSpans.delete(span.kind);
    } else if (sample.kinds.includes(span.kind)) {
      span.lastTs = Math.max(span.lastTs, sample.ts);
    } else {
      span.endTs = sample.ts;
      openSpans.delete(span.kind);
    }
  }

  const createSpan = (kind, sample) => ({
    source,
    kind,
    startTs: sample.ts,
    lastTs: sample.ts,
    endTs: null,
    isStartObserved:
      previousSample === null
        ? !sample.isFirstAfterLinkLoss
        : !isGapBetween(previousSample, sample),
    intervalS: sample.intervalS,
    reading: sample.reading,
  });

  return {
    getOpenSpans: () => [...openSpans.values()],

    /** Returns the spans that `sample` started or stopped. The tracker keeps updating a started span. */
    addSample(sample) {
      const earlierSpans = [...openSpans.values()];
      earlierSpans.forEach(span => continueSpan(span, sample));
      const stoppedSpans = earlierSpans.filter(
        ({ kind }) => !openSpans.has(kind),
      );
      const startedSpans = sample.kinds
        .filter(kind => !openSpans.has(kind))
        .map(kind => createSpan(kind, sample));
      startedSpans.forEach(span => openSpans.set(span.kind, span));
      previousSample = sample;
      return [...stoppedSpans, ...startedSpans];
    },
  };
}
