import { Group, Path } from '@shopify/react-native-skia';
import { createEnvelope, listSegments } from './chartData';

const FILL_OPACITY = 0.18;
const OUTLINE_PAINT = {
  style: 'stroke',
  strokeWidth: 1,
  strokeJoin: 'round',
  opacity: 0.65,
};

/** The area between the extremes of `seriesList`. Its outline keeps a spike of one entry visible. */
export default function MinMaxBand({
  chart,
  seriesList,
  color,
  opacity = 1,
  xScale,
  yScale,
}) {
  const { min, max } = createEnvelope(chart, seriesList);
  const listVertices = (indexes, values) =>
    indexes.map(
      index =>
        `${xScale(chart.timestamps[index]).toFixed(1)} ${yScale(
          values[index],
        ).toFixed(1)}`,
    );
  const path = listSegments(chart, min)
    .map(indexes => [
      ...listVertices(indexes, max),
      ...listVertices(indexes, min).reverse(),
    ])
    .map(vertices => `M${vertices.join('L')}Z`)
    .join('');

  return (
    <Group opacity={opacity}>
      <Path path={path} color={color} opacity={FILL_OPACITY} />
      <Path path={path} color={color} {...OUTLINE_PAINT} />
    </Group>
  );
}
