import { DAY_MS } from '../../utils/timing';

/* docs/insights.md explains these values. */

export const ANALYSIS_PERIOD_MS = 30 * DAY_MS;

/** The median of fewer cells cannot tell which one deviates. */
export const MIN_CELL_COUNT = 3;

export const MIN_RECORDED_S = 2 * 3600;
export const MIN_COMPARISON_S = 15 * 60;

/**
 * A pack is near empty with a cell below `emptyV`, and near full with a mean of `fullV` or a cell at `chargedV`.
 * `fullMv` and `emptyMv` are the deviations from which a cell is reported.
 */
export const HEALTH_LIMITS = {
  lifepo4: {
    emptyV: 3.15,
    fullV: 3.4,
    chargedV: 3.45,
    fullMv: 50,
    emptyMv: 80,
  },
  liIon: { emptyV: 3.55, fullV: 4.03, chargedV: 4.15, fullMv: 30, emptyMv: 50 },
  lto: { emptyV: 2.15, fullV: 2.5, chargedV: 2.65, fullMv: 40, emptyMv: 50 },
};
