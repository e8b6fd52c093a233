import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import LabeledValue from '../common/LabeledValue';

/** Spreads `values`, each the props of a LabeledValue, over a row that wraps. */
export default function ValueRow({ values }) {
  return (
    <View style={styles.row}>
      {values.map(value => (
        <LabeledValue key={value.label} style={styles.value} {...value} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  value: { flexGrow: 1, maxWidth: '100%' },
});
