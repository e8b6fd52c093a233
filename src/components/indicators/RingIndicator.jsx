import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

const WIDTH = 210;
const HEIGHT = 186;
const STROKE_WIDTH = 15;
const CENTER = WIDTH / 2;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;

// A 270° arc that is open at the bottom.
const END_OFFSET = RADIUS * Math.SQRT1_2;
const ARC_PATH = `M ${CENTER - END_OFFSET} ${
  CENTER + END_OFFSET
} A ${RADIUS} ${RADIUS} 0 1 1 ${CENTER + END_OFFSET} ${CENTER + END_OFFSET}`;
const STROKE_PROPS = {
  path: ARC_PATH,
  style: 'stroke',
  strokeWidth: STROKE_WIDTH,
  strokeCap: 'round',
};

export default function RingIndicator({ ratio, fillColor, renderReadout }) {
  const { colors } = useTheme();
  const easedRatio = useDerivedValue(() =>
    withTiming(ratio, { duration: 600 }),
  );
  return (
    <View style={styles.ring}>
      <Canvas style={styles.canvas}>
        <Path {...STROKE_PROPS} color={colors.heroTrack} />
        <Path {...STROKE_PROPS} color={colors[fillColor]} end={easedRatio} />
      </Canvas>
      {renderReadout()}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: WIDTH,
    height: HEIGHT,
    justifyContent: 'center',
    paddingTop: 22,
    paddingHorizontal: 26,
  },
  canvas: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    height: HEIGHT,
  },
});
