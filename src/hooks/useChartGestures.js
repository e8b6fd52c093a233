import { processTransform3d } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useChartTransformState } from 'victory-native';
import { getPlotTransform, transformRange } from '../utils/zoomRange';

/** A drag becomes a pan or a scroll, by the direction in which it first moves this far. */
const DRAG_THRESHOLDS = [-10, 10];
const MAX_TAP_DISTANCE = 10;

/**
 * Returns the pinch, pan and tap `gestures` of a time chart, and its `transformState`. While fingers move,
 * the UI thread only transforms the drawn paths; `onRangeChange` receives the new range on release.
 *
 * @param {object} options The callbacks must be stable.
 * @param {import('../types/history').TimeRange} options.range The drawn range.
 * @param {import('../types/history').TimeRange} options.limits
 * @param {{left: number, right: number}} options.plotBounds
 */
export default function useChartGestures({
  range,
  limits,
  plotBounds,
  onMoveStart,
  onRangeChange,
  onTap,
}) {
  const { state: transformState } = useChartTransformState();
  const { matrix } = transformState;
  const startX = useSharedValue(0);
  /** The range that the fingers have reached, or null between gestures. */
  const targetRange = useSharedValue(null);

  useLayoutEffect(() => {
    // New points move a followed range by less than a pixel, which must not undo a gesture in progress.
    if (targetRange.get() === null) {
      matrix.set(processTransform3d([]));
    }
  }, [matrix, range, targetRange]);

  const gestures = useMemo(() => {
    const { left, right } = plotBounds;

    const startMove = x => {
      'worklet';
      startX.set(x);
      scheduleOnRN(onMoveStart);
    };
    const updateMove = (x, scale) => {
      'worklet';
      const newRange = transformRange(range, limits, {
        scale,
        startRatio: (startX.get() - left) / (right - left),
        endRatio: (x - left) / (right - left),
      });
      const { scaleX, translateX } = getPlotTransform(
        range,
        newRange,
        plotBounds,
      );
      targetRange.set(newRange);
      matrix.set(processTransform3d([{ translateX }, { scaleX }]));
    };
    const endMove = () => {
      'worklet';
      const newRange = targetRange.get();
      targetRange.set(null);
      if (newRange !== null) {
        scheduleOnRN(onRangeChange, newRange);
      }
    };

    return Gesture.Race(
      Gesture.Pinch()
        .withTestId('historyPinch')
        .onStart(event => startMove(event.focalX))
        .onUpdate(event => {
          // The focal point jumps to the remaining finger when the other one lifts.
          if (event.numberOfPointers > 1) {
            updateMove(event.focalX, event.scale);
          }
        })
        .onEnd(endMove),
      Gesture.Pan()
        .withTestId('historyPan')
        .maxPointers(1)
        .activeOffsetX(DRAG_THRESHOLDS)
        .failOffsetY(DRAG_THRESHOLDS)
        .onStart(event => startMove(event.x))
        .onUpdate(event => updateMove(event.x, 1))
        .onEnd(endMove),
      Gesture.Tap()
        .withTestId('historyTap')
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y })),
    );
  }, [
    limits,
    matrix,
    onMoveStart,
    onRangeChange,
    onTap,
    plotBounds,
    range,
    startX,
    targetRange,
  ]);

  return { gestures, transformState };
}
