/**
 * An alarm key, `chargeOff` or `dischargeOff`.
 *
 * @typedef {string} EventKind
 */

/**
 * @typedef {Pick<import('./battery').Reading, 'packV'|'currentA'|'socPct'|'tempsC'|'mosTempC'|'cellV'>} EventReading
 */

/**
 * The kinds that are active in one frame or logger record.
 *
 * @typedef {object} EventSample
 * @property {number} ts
 * @property {number} intervalS The expected time between samples.
 * @property {boolean} isFirstAfterLinkLoss
 * @property {EventKind[]} kinds
 * @property {EventReading} reading
 */

/**
 * Consecutive samples of one source in which one kind is active. Spans are stored, and merged
 * into TimelineEntries when they are read.
 *
 * @typedef {object} EventSpan
 * @property {'phone'|'logger'} source
 * @property {EventKind} kind
 * @property {number} startTs The first active sample.
 * @property {number} lastTs The last active sample.
 * @property {number|null} endTs The inactive sample that followed. Null if the recording stopped first.
 * @property {boolean} isStartObserved An inactive sample came directly before it.
 * @property {number} intervalS
 * @property {EventReading} reading At `startTs`.
 */

/**
 * @typedef {object} TimelineEntry
 * @property {string} id
 * @property {EventKind} kind
 * @property {number} startTs
 * @property {number} endTs The end or, without `isEndObserved`, the last time that it was seen.
 * @property {boolean} isStartObserved
 * @property {boolean} isEndObserved
 * @property {boolean} isOngoing The connected BMS reports it now.
 * @property {number} occurrenceCount
 * @property {number} intervalS The longest sampling interval of its spans.
 * @property {EventKind[]} mosfetKinds The MOSFETs that were off for the duration of this alarm.
 * @property {EventReading} reading At `startTs`.
 */
