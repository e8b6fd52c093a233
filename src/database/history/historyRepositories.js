import { createErasureRepository } from './erasureRepository';
import { createGapRepository } from './gapRepository';
import { createPointRepository } from './pointRepository';
import { createRollupRepository } from './rollupRepository';
import { createSessionRepository } from './sessionRepository';

export const createHistoryRepositories = database => ({
  pointRepository: createPointRepository(database),
  rollupRepository: createRollupRepository(database),
  erasureRepository: createErasureRepository(database),
  gapRepository: createGapRepository(database),
  sessionRepository: createSessionRepository(database),
});
