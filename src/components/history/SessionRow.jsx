import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ROW_PRESSED_SCALE, SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useThemedStyles from '../../hooks/useThemedStyles';
import IconBadge from '../common/IconBadge';
import ScalePressable from '../common/ScalePressable';
import ThemedText from '../common/ThemedText';
import ValueText from '../common/ValueText';

const SESSION_TYPES = {
  charge: { icon: 'battery-arrow-up', color: 'success', sign: 1 },
  discharge: { icon: 'battery-arrow-down', color: 'primary', sign: -1 },
};

/** Below this window width, divided by the font scale, the text needs the icon's room. */
const MIN_WIDTH_WITH_ICON = 340;

/** One session. `isFirst` and `isLast` round the corners of its day's card. */
export default function SessionRow({ session, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const { formatDuration, formatQuantity, formatTimestamp } = useFormatter();
  const { icon, color, sign } = SESSION_TYPES[session.type];
  const formatVoltage = voltage =>
    formatQuantity('packVoltage', voltage, { decimals: 1 });

  const title = t(`history.sessions.types.${session.type}`);
  const status = session.isInProgress && t('history.sessions.inProgress');
  const energy = formatQuantity('energy', sign * session.wh, {
    isSigned: true,
  });
  const charge = formatQuantity('charge', session.ah).text;
  const timing = t('history.sessions.timing', {
    time: formatTimestamp(session.startTs, 'time'),
    duration: formatDuration(session.endTs - session.startTs),
  });
  const extremes = t('history.sessions.extremes', {
    min: formatVoltage(session.minV).number,
    max: formatVoltage(session.maxV).text,
    peak: formatQuantity('current', session.peakA, { isSigned: false }).text,
  });
  const renderCaption = text => (
    <ThemedText variant="caption" color="onSurfaceVariant" style={styles.text}>
      {text}
    </ThemedText>
  );

  return (
    <View
      style={[
        styles.card,
        isFirst && styles.firstCard,
        isLast && styles.lastCard,
      ]}
    >
      {!isFirst && <Divider bold />}
      <ScalePressable
        aria-label={[title, status, timing, energy.text, charge, extremes]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={t('history.sessions.hint')}
        pressedScale={ROW_PRESSED_SCALE}
        onPress={() => onPress(session)}
        style={styles.row}
      >
        {width / fontScale >= MIN_WIDTH_WITH_ICON && (
          <IconBadge name={icon} color={color} size={40} />
        )}
        <View style={styles.body}>
          <View style={styles.line}>
            <View style={styles.line}>
              <ThemedText variant="bodyStrong">{title}</ThemedText>
              {status && (
                <ThemedText
                  variant="microStrong"
                  color="onPrimary"
                  style={styles.status}
                >
                  {status}
                </ThemedText>
              )}
            </View>
            <ValueText quantity={energy} />
          </View>
          <View style={styles.line}>
            {renderCaption(timing)}
            {renderCaption(charge)}
          </View>
          {renderCaption(extremes)}
        </View>
      </ScalePressable>
    </View>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    card: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
    firstCard: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastCard: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.md,
    },
    body: { flex: 1 },
    line: {
      flexDirection: 'row',
      flexShrink: 1,
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 6,
    },
    text: { flexShrink: 1 },
    status: {
      overflow: 'hidden',
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: radii.small,
      backgroundColor: colors.primary,
    },
  });
