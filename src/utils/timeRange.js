import { bisector } from 'd3-array';

const findIndexOfTs = bisector(item => item.ts).left;

export const floorTs = (ts, stepMs) => Math.floor(ts / stepMs) * stepMs;
export const ceilTs = (ts, stepMs) => Math.ceil(ts / stepMs) * stepMs;

/** Returns the smallest range that contains `range` and starts and ends on multiples of `stepMs`. */
export const alignRange = ({ fromTs, toTs }, stepMs) => ({
  fromTs: floorTs(fromTs, stepMs),
  toTs: ceilTs(toTs, stepMs),
});

/** Returns the `items`, which are sorted by `ts`, from `fromTs` up to but excluding `toTs`. */
export const sliceByRange = (items, { fromTs, toTs }) =>
  items.slice(findIndexOfTs(items, fromTs), findIndexOfTs(items, toTs));
