import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import useMeasuredWidth from '../../hooks/useMeasuredWidth';
import { transformRange } from '../../utils/zoomRange';

const MAX_HEIGHT = 340;
const MIN_HEIGHT = 170;
const WINDOW_HEIGHT_RATIO = 0.26;

/** What screen readers offer in place of pinch and pan. */
const MOVEMENTS = {
  zoomIn: { scale: 2, startRatio: 0.5, endRatio: 0.5 },
  zoomOut: { scale: 0.5, startRatio: 0.5, endRatio: 0.5 },
  showEarlier: { scale: 1, startRatio: 0, endRatio: 0.5 },
  showLater: { scale: 1, startRatio: 0.5, endRatio: 0 },
};

/** Sizes a plot and presents it to screen readers as `label`. `children` is a function of the measured width. */
export default function PlotFrame({
  label,
  range,
  limits,
  onRangeChange,
  children,
}) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [width, handleLayout] = useMeasuredWidth();
  const height = Math.round(
    Math.min(
      MAX_HEIGHT,
      Math.max(MIN_HEIGHT, windowHeight * WINDOW_HEIGHT_RATIO),
    ),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={Object.keys(MOVEMENTS).map(name => ({
        name,
        label: t(`history.chart.actions.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        onRangeChange(
          transformRange(range, limits, MOVEMENTS[nativeEvent.actionName]),
        )
      }
      onLayout={handleLayout}
      style={{ height }}
    >
      {width > 0 && children(width)}
    </View>
  );
}
