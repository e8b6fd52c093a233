import { SECOND_MS } from '../../src/utils/timing';
import { createPoints } from './historyFixture';

/**
 * Returns the logger records of one link, one for each character of `pattern`:
 * `.` is normal, `A` has `alarm`,
 * `M` has the charge MOSFET off, and `B` has both.
 */
export const createRecords = (
  fromTs,
  pattern,
  { intervalS = 60, alarm = 'cellOvervoltage' } = {},
) =>
  [...pattern].map((symbol, index) => ({
    ...createPoints({
      fromTs: fromTs + index * intervalS * SECOND_MS,
      intervalS,
    })[0],
    isFirstAfterLinkLoss: index === 0,
    alarms: 'AB'.includes(symbol) ? [alarm] : [],
    chargeFet: !'MB'.includes(symbol),
    dischargeFet: true,
  }));
