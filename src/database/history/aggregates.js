/**
 * Returns the aggregate columns of `history_rollup` for `seriesList`, each with the SQL that
 * computes it from points and from finer rollups. Sums are weighted by the logging interval, so
 * that a period of dense recording does not dominate a mean.
 */
export function listAggregates(seriesList) {
  const defineAggregate = (column, functionName, pointExpression) => ({
    column,
    fromPoints: `${functionName}(${pointExpression}) AS ${column}`,
    fromRollups: `${functionName}(${column}) AS ${column}`,
  });

  return [
    defineAggregate('first_ts', 'MIN', 'ts'),
    defineAggregate('last_ts', 'MAX', 'ts'),
    defineAggregate('point_count', 'SUM', '1'),
    ...seriesList.flatMap(({ column, expression = column }) => [
      defineAggregate(`${column}_min`, 'MIN', expression),
      defineAggregate(`${column}_max`, 'MAX', expression),
      defineAggregate(`${column}_sum`, 'SUM', `${expression} * interval_s`),
      defineAggregate(
        `${column}_weight`,
        'SUM',
        `CASE WHEN ${expression} NOTNULL THEN interval_s END`,
      ),
    ]),
  ];
}

/** Returns the column list and the two select lists of `listAggregates(seriesList)` as SQL. */
export function formatAggregates(seriesList) {
  const aggregates = listAggregates(seriesList);
  const joinField = name => aggregates.map(item => item[name]).join(', ');
  return {
    columns: joinField('column'),
    fromPoints: joinField('fromPoints'),
    fromRollups: joinField('fromRollups'),
  };
}
