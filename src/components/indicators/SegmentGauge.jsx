import { StyleSheet, View } from 'react-native';
import GaugeSegment from './GaugeSegment';

/** A row of segments that fill from the left up to `ratio`. */
export default function SegmentGauge({
  ratio,
  fillColor,
  segmentCount,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <GaugeSegment
          key={index}
          ratio={Math.min(1, Math.max(0, ratio * segmentCount - index))}
          fillColor={fillColor}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 4 } });
