import { Circle, DashPathEffect, Line } from '@shopify/react-native-skia';

const DASH_INTERVALS = [3, 3];
const DOT_RADIUS = 4.5;
const RING_WIDTH = 2;

export default function Crosshair({ x, y, chartBounds, color, colors }) {
  return (
    <>
      <Line
        p1={{ x, y: chartBounds.top }}
        p2={{ x, y: chartBounds.bottom }}
        color={colors.onSurface}
        strokeWidth={1}
      >
        <DashPathEffect intervals={DASH_INTERVALS} />
      </Line>
      <Circle
        cx={x}
        cy={y}
        r={DOT_RADIUS + RING_WIDTH}
        color={colors.surface}
      />
      <Circle cx={x} cy={y} r={DOT_RADIUS} color={color} />
    </>
  );
}
