import { listGaps, markGaps } from '../../src/battery/gaps';

const createSample = (ts, intervalS, fields) => ({
  ts,
  intervalS,
  source: 'phone',
  isFirstAfterLinkLoss: false,
  ...fields,
});

const findGaps = (...samples) => listGaps(markGaps(samples));

test('points three intervals apart are continuous', () => {
  expect(findGaps(createSample(0, 10), createSample(30000, 10))).toEqual([]);
});

test('points more than three intervals apart have a gap', () => {
  expect(findGaps(createSample(0, 10), createSample(30001, 10))).toEqual([
    { fromTs: 0, toTs: 30001 },
  ]);
});

test.each([
  [60, 5],
  [5, 60],
])('the larger of the intervals %d s and %d s counts', (firstS, secondS) => {
  expect(
    findGaps(createSample(0, firstS), createSample(180000, secondS)),
  ).toEqual([]);
});

test('a link loss is a gap however short it is', () => {
  expect(
    findGaps(
      createSample(0, 60),
      createSample(2000, 60, { isFirstAfterLinkLoss: true }),
    ),
  ).toEqual([{ fromTs: 0, toTs: 2000 }]);
});

test('a link loss between two continuous logger points is no gap', () => {
  expect(
    findGaps(
      createSample(0, 60, { source: 'logger' }),
      createSample(10000, 5),
      createSample(30000, 5, { isFirstAfterLinkLoss: true }),
      createSample(60000, 60, { source: 'logger' }),
    ),
  ).toEqual([]);
});

test('a link loss of both sources is a gap', () => {
  expect(
    findGaps(
      createSample(0, 60, { source: 'logger' }),
      createSample(10000, 5),
      createSample(30000, 5, { isFirstAfterLinkLoss: true }),
      createSample(60000, 60, { source: 'logger', isFirstAfterLinkLoss: true }),
    ),
  ).toContainEqual({ fromTs: 10000, toTs: 30000 });
});
