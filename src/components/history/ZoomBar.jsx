import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import ActionButton from '../common/ActionButton';
import ThemedText from '../common/ThemedText';

export default function ZoomBar({ rangeText, onReset }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.range}>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {rangeText}
        </ThemedText>
      </View>
      <ActionButton
        variant="tonal"
        icon="magnify-minus-outline"
        label={t('history.chart.resetZoom')}
        onPress={onReset}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  range: { flexGrow: 1, flexBasis: 100 },
  button: { flexShrink: 1, paddingHorizontal: SPACING.md },
});
