/** The checks that each kind of cell finding concerns. */
const CHECKS_BY_FINDING_KIND = {
  resistance: ['resistance'],
  imbalance: ['balance'],
  capacity: ['capacity'],
  capacityOrResistance: ['capacity'],
  unexplained: ['balance'],
};

function getState(isFlagged, hasData) {
  if (!hasData) {
    return 'needed';
  }
  return isFlagged ? 'flagged' : 'passed';
}

/**
 * Returns the state of each check that the device can supply data for.
 *
 * @param {import('../../types/health').HealthEvidence} evidence
 * @returns {Array<{name: string, state: 'passed'|'flagged'|'needed'}>}
 */
export function listHealthChecks({
  report,
  wires,
  unsafeSettings,
  isBalancer,
}) {
  const { findings = [], checks = {} } = report.analysis ?? {};
  const flaggedNames = findings.flatMap(
    ({ kind }) => CHECKS_BY_FINDING_KIND[kind],
  );
  const createCellCheck = name => ({
    name,
    state: getState(flaggedNames.includes(name), checks[name]),
  });
  return [
    createCellCheck('balance'),
    createCellCheck('capacity'),
    !isBalancer && createCellCheck('resistance'),
    {
      name: 'wires',
      state: getState(wires?.suspectIndexes.length > 0, wires !== null),
    },
    !isBalancer && {
      name: 'settings',
      state: getState(unsafeSettings?.length > 0, unsafeSettings !== null),
    },
  ].filter(Boolean);
}

/** @param {import('../../types/health').HealthEvidence} evidence */
export const countFindings = ({ report, wires, unsafeSettings }) =>
  (report.analysis?.findings.length ?? 0) +
  (wires?.suspectIndexes.length ?? 0) +
  (unsafeSettings?.length ?? 0);
