import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import IconAction from '../common/IconAction';
import ThemedText from '../common/ThemedText';

export default function ScreenHeader({ title, subtitle, onBack, actions }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconAction
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <ThemedText role="heading" variant={onBack ? 'title' : 'headline'}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  headerWithBack: { paddingLeft: SPACING.sm },
  titles: { flex: 1, marginRight: SPACING.xs },
});
