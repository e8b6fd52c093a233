import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../../config/theme/dimensions';
import IconAction from '../common/IconAction';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import SavedDeviceSummary from './SavedDeviceSummary';
import SwipeActionButton from './SwipeActionButton';

/** `onEdit` receives the step of EditDeviceSheet to open. */
export default function SavedDeviceCard({
  device,
  label,
  onOpen,
  onEdit,
  onAutoConnectChange,
}) {
  const { t } = useTranslation();

  function renderSwipeActions(progress, translation, swipeable) {
    function openStep(step) {
      swipeable.close();
      onEdit(step);
    }
    // Screen readers reach both actions through the options button.
    return (
      <View aria-hidden style={styles.swipeActions}>
        <SwipeActionButton
          icon="pencil-outline"
          label={t('devices.rename.action')}
          color="onPrimary"
          fillColor="primary"
          onPress={() => openStep('rename')}
        />
        <SwipeActionButton
          icon="trash-can-outline"
          label={t('common.delete')}
          color="onError"
          fillColor="error"
          onPress={() => openStep('delete')}
        />
      </View>
    );
  }

  // The key resets an open swipe when the list recycles this card for another device.
  return (
    <Swipeable
      key={device.id}
      overshootRight={false}
      renderRightActions={renderSwipeActions}
      containerStyle={styles.container}
    >
      <RowGroup>
        <View style={styles.summaryRow}>
          <SavedDeviceSummary device={device} label={label} onPress={onOpen} />
          <IconAction
            icon="dots-vertical"
            color="onSurfaceVariant"
            label={t('devices.saved.optionsFor', { name: label })}
            onPress={() => onEdit('options')}
          />
        </View>
        {device.kind === 'bms' && (
          <SwitchRow
            label={t('devices.saved.autoConnect')}
            labelColor="onSurfaceVariant"
            aria-label={t('devices.saved.autoConnectFor', { name: label })}
            isOn={device.autoConnect}
            onChange={onAutoConnectChange}
          />
        )}
      </RowGroup>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.lg,
  },
  swipeActions: { flexDirection: 'row' },
});
