import { Canvas, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import { useTheme } from 'react-native-paper';

// The coordinates are those of assets/logo.svg, whose origin is the centre.
const VIEW_BOX_SIZE = 150;
const TRACK_PATH = 'M-47.4,47.4A67,67 0 1 1 47.4,47.4';
const GAUGE_PATH = 'M-47.4,47.4A67,67 0 1 1 65.3,-15.1';
const CELL_PATH =
  'M-5,-23v-2a2,2 0 0 1 2,-2h6a2,2 0 0 1 2,2v2a4,4 0 0 1 4,4v42a4,4 0 0 1 -4,4h-10a4,4 0 0 1 -4,-4v-42a4,4 0 0 1 4,-4z';
const LEVEL_BOTTOM = 24;
const CELLS = [
  { x: -23, levelHeight: 28, levelColor: 'hero' },
  { x: 0, levelHeight: 37, levelColor: 'gauge' },
  { x: 23, levelHeight: 28, levelColor: 'hero' },
];
const ARC_PROPS = { style: 'stroke', strokeCap: 'round', strokeWidth: 11 };

/** The app's mark, for the hero colour as its background. */
export default function Logo({ size = 168 }) {
  const { colors } = useTheme();
  const transform = [
    { translateX: size / 2 },
    { translateY: size / 2 },
    { scale: size / VIEW_BOX_SIZE },
  ];
  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={transform}>
        <Path path={TRACK_PATH} color={colors.heroTrack} {...ARC_PROPS} />
        <Path path={GAUGE_PATH} color={colors.gauge} {...ARC_PROPS} />
        {CELLS.map(({ x, levelHeight, levelColor }) => (
          <Group key={x} transform={[{ translateX: x }]}>
            <Path path={CELL_PATH} color={colors.onHero} />
            <RoundedRect
              x={-6}
              y={LEVEL_BOTTOM - levelHeight}
              width={12}
              height={levelHeight}
              r={2}
              color={colors[levelColor]}
            />
          </Group>
        ))}
      </Group>
    </Canvas>
  );
}
