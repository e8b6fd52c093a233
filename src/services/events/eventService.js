import { createNanoEvents } from 'nanoevents';
import { createEventSample } from '../../battery/events/eventSamples';
import { createSpanTracker } from '../../battery/events/eventSpans';
import {
  buildTimeline,
  MAX_BRIDGED_GAP_MS,
} from '../../battery/events/timeline';
import { DEMO_DEVICE_ID } from '../../config/devices';
import { isLinkLive } from '../../config/linkQuality';
import { createEventRepository } from '../../database/eventRepository';
import { createTaskQueue } from '../../utils/taskQueue';
import { createDemoRecords } from './demoRecords';
import { createLiveEventRecorder } from './liveEventRecorder';

const INITIAL_SPANS_PER_ENTRY = 4;

/** Stores alarms and MOSFET changes from frames and logger records. Emits `changed()`. */
export function createEventService({
  clock,
  connectionService,
  database,
  deviceService,
  historyService,
  retentionService,
}) {
  const emitter = createNanoEvents();
  const repository = createEventRepository(database);
  const enqueueTask = createTaskQueue();
  const recordersByDeviceId = new Map();
  let subscriptions = [];

  const emitChange = () => emitter.emit('changed');

  function getRecorder(deviceId) {
    if (!recordersByDeviceId.has(deviceId)) {
      const { key } = deviceService.getDevice(deviceId);
      const recorder = createLiveEventRecorder({
        saveSpans: spans => enqueueTask(() => repository.saveSpans(key, spans)),
        onChange: emitChange,
      });
      recordersByDeviceId.set(deviceId, recorder);
    }
    return recordersByDeviceId.get(deviceId);
  }

  async function importRecords(deviceId, records) {
    const device = deviceService.getDevice(deviceId);
    if (device === null || records.length === 0) {
      return;
    }
    const samples = records
      .map(createEventSample)
      .sort((first, second) => first.ts - second.ts);
    const firstTs = samples[0].ts;
    const tracker = createSpanTracker(
      'logger',
      await repository.loadResumableSpans(
        device.key,
        firstTs,
        firstTs - MAX_BRIDGED_GAP_MS,
      ),
    );
    const spans = new Set([
      ...samples.flatMap(tracker.addSample),
      ...tracker.getOpenSpans(),
    ]);
    if (spans.size > 0) {
      await repository.saveSpans(device.key, [...spans]);
      emitChange();
    }
  }

  const importLoggerRecords = (deviceId, records) =>
    enqueueTask(() => importRecords(deviceId, records));

  async function readTimeline(deviceId, entryCount, spanCount) {
    const { key } = deviceService.getDevice(deviceId);
    const spans = await repository.loadNewestSpans(key, spanCount);
    const hasUnreadSpans = spans.length === spanCount;
    // An entry that starts before this time could continue in the unread spans.
    const completeFromTs = hasUnreadSpans
      ? spans.at(-1).lastTs + MAX_BRIDGED_GAP_MS
      : -Infinity;
    const entries = buildTimeline(
      spans,
      recordersByDeviceId.get(deviceId)?.getOngoingSpans() ?? [],
    ).filter(({ startTs }) => startTs > completeFromTs);

    if (hasUnreadSpans && entries.length <= entryCount) {
      return readTimeline(deviceId, entryCount, spanCount * 4);
    }
    return {
      entries: entries.slice(0, entryCount),
      hasMore: entries.length > entryCount,
    };
  }

  function handleStatus(deviceId, status) {
    if (!isLinkLive(status)) {
      recordersByDeviceId.get(deviceId)?.interrupt();
    }
  }

  /** A range of several points is generated history; a single point is a live frame. */
  function handleHistoryChange({ deviceId, ...range }) {
    if (deviceId === DEMO_DEVICE_ID && range.toTs > range.fromTs) {
      const records = createDemoRecords(range, clock.now());
      // recordingService tells the user about a full disk.
      importLoggerRecords(deviceId, records).catch(() => {});
    }
  }

  function handlePrune({ beforeTs }) {
    // After a failure the next start prunes again.
    enqueueTask(() => repository.deleteSpansBefore(beforeTs)).then(
      emitChange,
      () => {},
    );
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    /** Stores the events in a batch of logger records. Importing records again changes nothing. */
    importLoggerRecords,

    /**
     * Resolves with the newest `entryCount` entries.
     *
     * @returns {Promise<{entries: import('../../types/events').TimelineEntry[], hasMore: boolean}>}
     */
    loadTimeline: (deviceId, entryCount) =>
      enqueueTask(() =>
        readTimeline(
          deviceId,
          entryCount,
          entryCount * INITIAL_SPANS_PER_ENTRY,
        ),
      ),

    start() {
      subscriptions = [
        connectionService.on('snapshot', (deviceId, frame) =>
          getRecorder(deviceId).addFrame(frame),
        ),
        connectionService.on('status', handleStatus),
        historyService.on('changed', handleHistoryChange),
        retentionService.on('pruned', handlePrune),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      recordersByDeviceId.forEach(recorder => recorder.interrupt());
    },
  };
}
