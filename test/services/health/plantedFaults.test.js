import { CHEMISTRIES } from '../../../src/battery/chemistryLimits';
import { loadReportOfPack } from '../../support/healthFixture';

const CELL_COUNTS = [4, 8, 16, 32];

/** Each pack has its own seed. */
const PACKS = CHEMISTRIES.flatMap(chemistry =>
  CELL_COUNTS.map(cellCount => ({ chemistry, cellCount })),
).map((pack, index) => ({ ...pack, seed: index + 1 }));

describe.each(PACKS)('$cellCount $chemistry cells, seed $seed', pack => {
  test.each(['resistance', 'imbalance', 'capacity'])(
    'the cell with a %s fault is the only finding',
    async kind => {
      const fault = { kind, cellIndex: (pack.seed * 5) % pack.cellCount };

      const { analysis } = await loadReportOfPack({ ...pack, fault });

      expect(analysis.findings).toMatchObject([fault]);
    },
  );

  test('a healthy pack passes every check', async () => {
    const { analysis } = await loadReportOfPack(pack);

    expect(analysis).toMatchObject({
      findings: [],
      checks: { balance: true, capacity: true, resistance: true },
    });
  });
});
