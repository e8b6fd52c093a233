import { RoundedRect } from '@shopify/react-native-skia';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

const CORNER_RADIUS = 4;

/** A bar whose top eases to `point.y`. Its position does not animate, so it always stands above its own number. */
export default function CellBar({ point: { x, y }, baseY, width, color }) {
  const topY = useDerivedValue(() => withTiming(y, { duration: 300 }));
  const height = useDerivedValue(() => baseY - topY.get());
  return (
    <RoundedRect
      x={x - width / 2}
      y={topY}
      width={width}
      height={height}
      r={CORNER_RADIUS}
      color={color}
    />
  );
}
