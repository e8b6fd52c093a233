import { useTranslation } from 'react-i18next';
import useBluetoothProblem from '../../hooks/useBluetoothProblem';
import NoticeBanner from '../common/NoticeBanner';

const PROBLEM_ICONS = {
  permissionDenied: 'shield-lock-outline',
  bluetoothOff: 'bluetooth-off',
  locationServicesOff: 'map-marker-off-outline',
  bluetoothUnsupported: 'bluetooth-off',
};

/** Explains the current BluetoothProblem and opens the system settings that solve it. Renders nothing without one. */
export default function BluetoothProblemBanner() {
  const { t } = useTranslation();
  const { bluetoothProblem, openBluetoothProblemSettings } =
    useBluetoothProblem();
  if (bluetoothProblem === null) {
    return null;
  }
  const action =
    bluetoothProblem === 'bluetoothUnsupported'
      ? undefined
      : {
          label: t(`devices.bluetooth.${bluetoothProblem}.action`),
          onPress: openBluetoothProblemSettings,
        };
  return (
    <NoticeBanner
      tone="warning"
      icon={PROBLEM_ICONS[bluetoothProblem]}
      title={t(`devices.bluetooth.${bluetoothProblem}.title`)}
      message={t(`devices.bluetooth.${bluetoothProblem}.message`)}
      action={action}
    />
  );
}
