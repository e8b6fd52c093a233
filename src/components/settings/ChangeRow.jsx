import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useSettingTexts from '../../hooks/useSettingTexts';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import ValueText from '../common/ValueText';

const STATUS_APPEARANCES = {
  pending: { icon: 'clock-outline', color: 'onSurfaceVariant' },
  writing: { icon: 'upload', color: 'primary' },
  applied: { icon: 'check-circle', color: 'success' },
  notApplied: { icon: 'close-circle', color: 'error' },
  unconfirmed: { icon: 'help-circle', color: 'warning' },
};

/** A SettingChange, led by its `status` if it has one and otherwise by its `position` in the write order. */
export default function ChangeRow({ protocol, change, position, caption }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatSetting, getSettingLabel } = useSettingTexts(protocol);
  const { key, oldValue, newValue, status, warnings = [] } = change;
  const appearance = STATUS_APPEARANCES[status];

  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        {appearance ? (
          <ThemedIcon name={appearance.icon} color={appearance.color} />
        ) : (
          <ThemedText
            variant="labelStrong"
            color="primary"
            maxFontSizeMultiplier={1.2}
          >
            {position}
          </ThemedText>
        )}
      </View>
      <View style={styles.texts}>
        <ThemedText>{getSettingLabel(key)}</ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {t('settings.changeFrom', {
            oldValue: formatSetting(key, oldValue).text,
          })}{' '}
          <ValueText quantity={formatSetting(key, newValue)} />
        </ThemedText>
        {appearance && (
          <ThemedText variant="label" color={appearance.color}>
            {change.origin === 'sideEffect'
              ? t('settings.statuses.sideEffect')
              : t(`settings.statuses.${status}`)}
          </ThemedText>
        )}
        {caption ? (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {caption}
          </ThemedText>
        ) : null}
        {warnings.map(warning => (
          <View key={warning} style={styles.warning}>
            <ThemedIcon name="alert" color="warning" size={18} />
            <ThemedText variant="caption" style={styles.texts}>
              {warning}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
    badge: {
      width: 28,
      height: 28,
      marginTop: SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.small,
      backgroundColor: colors.surfaceVariant,
    },
    texts: { flex: 1 },
    warning: {
      flexDirection: 'row',
      gap: SPACING.sm,
      marginTop: SPACING.sm,
      padding: SPACING.md,
      borderRadius: radii.control,
      backgroundColor: colors.warningContainer,
    },
  });
