import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import IconAction from '../common/IconAction';
import ScalePressable from '../common/ScalePressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import ConnectionChip from '../connection/ConnectionChip';

export default function DashboardHeader({
  device,
  deviceLabel,
  onSwitchDevice,
  onEdit,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <ScalePressable
          aria-label={t('dashboard.switchDevice', { name: deviceLabel })}
          onPress={onSwitchDevice}
          style={styles.switcher}
        >
          <ThemedText variant="title" color="onHero" style={styles.name}>
            {deviceLabel}
          </ThemedText>
          <ThemedIcon name="chevron-down" color="onHero" size={22} />
        </ScalePressable>
        <View style={styles.states}>
          <ConnectionChip device={device} isOnHero />
          {device.readOnly && (
            <View accessible role="img" aria-label={t('dashboard.readOnly')}>
              <ThemedIcon name="lock" color="onHero" />
            </View>
          )}
        </View>
      </View>
      <IconAction
        icon="pencil-outline"
        color="onHero"
        label={t('dashboard.edit')}
        onPress={onEdit}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  switcher: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1 },
  states: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  editButton: { marginRight: -SPACING.md },
});
