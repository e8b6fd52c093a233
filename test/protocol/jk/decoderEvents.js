import { createStreamDecoder } from '../../../src/protocol/jk/streamDecoder';

export function collectEvents(decoder, chunks) {
  return chunks.flatMap(chunk => decoder.push(chunk));
}

export function getEventTypes(events) {
  return events.map(({ type }) => type);
}

export function decodeFrames(frames) {
  return collectEvents(createStreamDecoder(), frames);
}

export function decodeLastEvent(frames) {
  return decodeFrames(frames).at(-1);
}
