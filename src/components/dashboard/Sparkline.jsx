import { extent, pairs } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const STROKE_WIDTH = 2;

/**
 * A line through `values`. `minSpan` keeps noise in the last digit from filling the height.
 * Its segments are rotated views, because a Skia canvas for each tile would cost a GPU surface each.
 */
export default function Sparkline({ values, minSpan, width, height, color }) {
  const { colors } = useTheme();
  const [min, max] = extent(values);
  const span = Math.max(max - min, minSpan);
  const points = values.map((value, index) => ({
    x: (index / (values.length - 1)) * width,
    y: height / 2 - ((value - (min + max) / 2) / span) * height,
  }));
  return (
    <View style={{ width, height }}>
      {pairs(points).map(([start, end], index) => {
        const length =
          Math.hypot(end.x - start.x, end.y - start.y) + STROKE_WIDTH;
        const segmentStyle = {
          left: (start.x + end.x - length) / 2,
          top: (start.y + end.y - STROKE_WIDTH) / 2,
          width: length,
          backgroundColor: colors[color],
          transform: [
            { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
          ],
        };
        return <View key={index} style={[styles.segment, segmentStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    height: STROKE_WIDTH,
    borderRadius: STROKE_WIDTH / 2,
  },
});
