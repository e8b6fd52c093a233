import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_PRESSED_SCALE, SPACING } from '../../config/theme/dimensions';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDeviceSummary from '../../hooks/useDeviceSummary';
import useFormatter from '../../hooks/useFormatter';
import { MINUTE_MS } from '../../utils/timing';
import IconBadge from '../common/IconBadge';
import ScalePressable from '../common/ScalePressable';
import ThemedText from '../common/ThemedText';
import ValueText from '../common/ValueText';

const LINK_STATES = ['connecting', 'connected', 'reconnecting'];

/** The button of a saved device: name, protocol, connection state or last seen, and state of charge. */
export default function SavedDeviceSummary({ device, label, onPress }) {
  const { t } = useTranslation();
  const { formatAge, formatQuantity } = useFormatter();
  const nowTs = useCurrentTime(MINUTE_MS);
  const { connectionState, isLive, socPct } = useDeviceSummary(device);
  const isLogger = device.kind === 'logger';

  function formatState() {
    if (LINK_STATES.includes(connectionState)) {
      return t(`devices.saved.states.${connectionState}`);
    }
    return device.lastSeenAt === null
      ? t('devices.saved.neverSeen')
      : t('devices.saved.seen', { age: formatAge(device.lastSeenAt, nowTs) });
  }

  const deviceType = isLogger ? t('devices.logger') : device.protocol;
  const description = `${deviceType} · ${formatState()}`;
  const stateOfCharge =
    socPct === null ? null : formatQuantity('percent', socPct);
  return (
    <ScalePressable
      aria-label={[label, description, stateOfCharge?.text]
        .filter(Boolean)
        .join(', ')}
      pressedScale={ROW_PRESSED_SCALE}
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge name={isLogger ? 'chip' : 'battery-70'} />
      <View style={styles.texts}>
        <ThemedText variant="heading">{label}</ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {description}
        </ThemedText>
      </View>
      {stateOfCharge && (
        <ValueText
          variant="title"
          quantity={stateOfCharge}
          color={isLive ? 'onSurface' : 'onStaleSurface'}
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1 },
});
