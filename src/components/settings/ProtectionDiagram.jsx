import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';
import useSettingTexts from '../../hooks/useSettingTexts';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedText from '../common/ThemedText';
import TintedCard from '../common/TintedCard';

const MARKERS = [
  { key: 'cellUndervoltageProtectionV', kind: 'cutOff' },
  { key: 'cellUndervoltageRecoveryV', kind: 'resume' },
  { key: 'balanceStartV', kind: 'balance' },
  { key: 'cellOvervoltageRecoveryV', kind: 'resume' },
  { key: 'cellOvervoltageProtectionV', kind: 'cutOff' },
];

/** From the lowest voltage up. Each marker except `balance` starts the next zone. */
const ZONE_COLORS = ['error', 'gaugeWarning', 'gauge', 'gaugeWarning', 'error'];
const DOT_SIZE = 14;

const countZoneBoundaries = markers =>
  markers.filter(({ kind }) => kind !== 'balance').length;

/** The five protection voltages in rising order. They are evenly spaced, because real ones can be 2 mV apart. */
export default function ProtectionDiagram({ protocol, values }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { formatSetting, getSettingLabel } = useSettingTexts(protocol);
  if (!MARKERS.every(({ key }) => key in values)) {
    return null;
  }

  const markers = [...MARKERS].sort(
    (first, second) => values[first.key] - values[second.key],
  );
  const getZoneStyle = markerCount => ({
    backgroundColor:
      colors[ZONE_COLORS[countZoneBoundaries(markers.slice(0, markerCount))]],
  });

  return (
    <TintedCard style={styles.card}>
      <ThemedText variant="caption" color="onSurfaceVariant">
        {t('settings.diagram.title')}
      </ThemedText>
      <View style={styles.row}>
        {markers.map(({ key, kind }, index) => {
          const { number, text } = formatSetting(key, values[key]);
          return (
            <View
              key={key}
              accessible
              aria-label={`${getSettingLabel(key)}, ${text}`}
              style={styles.marker}
            >
              <ThemedText variant="labelStrong" maxFontSizeMultiplier={1.2}>
                {number}
              </ThemedText>
              <View style={styles.track}>
                <View
                  style={[
                    styles.zone,
                    getZoneStyle(index),
                    index === 0 && styles.firstZone,
                  ]}
                />
                <View
                  style={[
                    styles.zone,
                    getZoneStyle(index + 1),
                    index === markers.length - 1 && styles.lastZone,
                  ]}
                />
                <View style={styles.dot} />
              </View>
              <ThemedText
                variant="micro"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={1}
                style={styles.markerName}
              >
                {t(`settings.diagram.${kind}`)}
              </ThemedText>
            </View>
          );
        })}
      </View>
    </TintedCard>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.sm },
    row: { flexDirection: 'row' },
    marker: { flex: 1, alignItems: 'center', gap: SPACING.xs },
    markerName: { textAlign: 'center' },
    track: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      height: DOT_SIZE,
    },
    zone: { flex: 1, height: 8 },
    firstZone: { borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
    lastZone: { borderTopRightRadius: 4, borderBottomRightRadius: 4 },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.onSurface,
      backgroundColor: colors.background,
    },
  });
