import { createFrameDebouncer } from '../../battery/events/eventSamples';
import { createSpanTracker } from '../../battery/events/eventSpans';
import { SECOND_MS } from '../../utils/timing';

/** If the app is killed, an open span is at most this much shorter than it was seen. */
const CHECKPOINT_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Follows the frames of one device. It calls `saveSpans(spans)` when a span starts or stops and at
 * each checkpoint, and `onChange()` after the former. A failed save is repeated at the next checkpoint.
 */
export function createLiveEventRecorder({ saveSpans, onChange }) {
  const unsavedSpans = new Set();
  let debounceFrame = createFrameDebouncer();
  let tracker = createSpanTracker('phone');
  let checkpointTs = 0;

  async function saveProgress(changedSpans) {
    const hasChanges = changedSpans.length + unsavedSpans.size > 0;
    const spans = [
      ...new Set([...unsavedSpans, ...changedSpans, ...tracker.getOpenSpans()]),
    ];
    unsavedSpans.clear();
    if (spans.length === 0) {
      return;
    }
    try {
      await saveSpans(spans);
    } catch {
      // recordingService tells the user about a full disk.
      spans.forEach(span => unsavedSpans.add(span));
    }
    if (hasChanges) {
      onChange();
    }
  }

  return {
    getOngoingSpans: () => tracker.getOpenSpans(),

    addFrame({ snapshot, isFirstAfterLinkLoss }) {
      const sample = debounceFrame(snapshot, isFirstAfterLinkLoss);
      if (sample === null) {
        return;
      }
      const changedSpans = tracker.addSample(sample);
      const isCheckpointDue =
        Math.abs(sample.ts - checkpointTs) >= CHECKPOINT_INTERVAL_MS;
      if (changedSpans.length > 0 || isCheckpointDue) {
        checkpointTs = sample.ts;
        saveProgress(changedSpans);
      }
    },

    /** Stops the open spans without an end, because nothing is known from here on. */
    interrupt() {
      const openSpans = tracker.getOpenSpans();
      debounceFrame = createFrameDebouncer();
      tracker = createSpanTracker('phone');
      saveProgress(openSpans);
    },
  };
}
