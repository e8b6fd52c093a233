import { Group, Points } from '@shopify/react-native-skia';
import { Line } from 'victory-native';
import { listSegments } from './chartData';

const DOT_DIAMETER = 6;
const MIN_LINE_LENGTH = 2;

/** The means of one series. A segment that is too short to see as a line gets a dot. */
export default function SeriesLine({
  chart,
  series,
  points,
  color,
  strokeWidth,
  opacity,
  xScale,
  yScale,
}) {
  const getX = index => xScale(chart.timestamps[index]);
  const dots = listSegments(chart, series.mean)
    .filter(
      indexes => getX(indexes.at(-1)) - getX(indexes[0]) < MIN_LINE_LENGTH,
    )
    .map(([index]) => ({ x: getX(index), y: yScale(series.mean[index]) }));

  return (
    <Group opacity={opacity} strokeCap="round" strokeJoin="round">
      <Line points={points} color={color} strokeWidth={strokeWidth} />
      {dots.length > 0 && (
        <Points
          mode="points"
          points={dots}
          color={color}
          strokeWidth={DOT_DIAMETER}
        />
      )}
    </Group>
  );
}
