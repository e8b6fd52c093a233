import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../../config/theme/dimensions';
import useAddDeviceForm from '../../hooks/useAddDeviceForm';
import useBluetoothProblem from '../../hooks/useBluetoothProblem';
import useBmsIdentity from '../../hooks/useBmsIdentity';
import ActionButton from '../common/ActionButton';
import CancelButton from '../common/CancelButton';
import BluetoothProblemBanner from '../connection/BluetoothProblemBanner';
import BottomSheet from '../layout/BottomSheet';
import BmsIdentityCard from './BmsIdentityCard';
import DeviceNameField from './DeviceNameField';
import KeptHistoryChoice from './KeptHistoryChoice';
import ProtocolChoice from './ProtocolChoice';

const ERROR_MESSAGE_KEYS = {
  notSupportedBms: 'devices.add.notSupportedBms.message',
  connectFailed: 'connection.linkHeld',
};

/** Identifies the BMS of `scanResult`, then names and saves it. A logger is only named. */
export default function AddDeviceSheet({ scanResult, onSaved, onClose }) {
  const { t } = useTranslation();
  const { bluetoothProblem } = useBluetoothProblem();
  const isLogger = scanResult.category === 'logger';
  const { identity, errorCode, retryIdentification } = useBmsIdentity(
    isLogger ? null : scanResult.bleId,
  );
  const form = useAddDeviceForm({ scanResult, identity, onSaved, onClose });
  const name = scanResult.name ?? t('devices.scan.unnamed');
  const cancelButton = <CancelButton onPress={onClose} />;

  if (errorCode !== null) {
    const messageKey = ERROR_MESSAGE_KEYS[errorCode];
    return (
      <BottomSheet
        title={t(
          errorCode === 'notSupportedBms'
            ? 'devices.add.notSupportedBms.title'
            : 'devices.add.connectFailed.title',
        )}
        message={messageKey && t(messageKey, { name })}
        onDismiss={onClose}
        footer={
          <>
            <ActionButton
              label={t('common.retry')}
              onPress={retryIdentification}
            />
            {cancelButton}
          </>
        }
      >
        {bluetoothProblem !== null && (
          <BluetoothProblemBanner problem={bluetoothProblem} />
        )}
      </BottomSheet>
    );
  }

  if (!isLogger && identity === null) {
    return (
      <BottomSheet
        title={t('devices.add.connecting.title', { name })}
        message={t('devices.add.connecting.message')}
        onDismiss={onClose}
        footer={cancelButton}
      >
        <ActivityIndicator
          size="large"
          aria-label={t('common.loading')}
          style={styles.spinner}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={t(isLogger ? 'devices.add.loggerTitle' : 'devices.add.bmsTitle')}
      message={isLogger && t('devices.add.loggerMessage')}
      onDismiss={form.dismissSheet}
      footer={
        <>
          <ActionButton
            label={t('common.save')}
            disabled={!form.canSave}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
          {cancelButton}
        </>
      }
    >
      <DeviceNameField form={form} />
      {form.keptDevices.length > 0 && (
        <KeptHistoryChoice
          keptDevices={form.keptDevices}
          value={form.historyChoice}
          onChange={form.setHistoryChoice}
        />
      )}
      {identity && <BmsIdentityCard identity={identity} />}
      {identity && (
        <ProtocolChoice
          detectedProtocol={identity.protocol}
          selectedProtocol={form.selectedProtocol}
          onChange={form.setProtocolChoice}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ spinner: { marginVertical: SPACING.xxl } });
