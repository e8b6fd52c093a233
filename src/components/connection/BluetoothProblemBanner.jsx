import { useTranslation } from 'react-i18next';
import useBluetoothProblem from '../../hooks/useBluetoothProblem';
import NoticeBanner from '../common/NoticeBanner';

const PROBLEM_ICONS = {
  permissionDenied: 'bluetooth-settings',
  bluetoothOff: 'bluetooth-off',
  locationServicesOff: 'map-marker-off',
  bluetoothUnsupported: 'bluetooth-off',
};

export const isBluetoothProblem = code => code in PROBLEM_ICONS;

/** @param {{problem: import('../../types/connection').BluetoothProblem}} props */
export default function BluetoothProblemBanner({ problem }) {
  const { t } = useTranslation();
  const { openBluetoothProblemSettings } = useBluetoothProblem();
  const hasRemedy = problem !== 'bluetoothUnsupported';
  return (
    <NoticeBanner
      tone="warning"
      icon={PROBLEM_ICONS[problem]}
      title={t(`connection.problems.${problem}.title`)}
      message={t(`connection.problems.${problem}.message`)}
      action={
        hasRemedy
          ? {
              label: t(`connection.problems.${problem}.action`),
              onPress: () => openBluetoothProblemSettings(),
            }
          : undefined
      }
    />
  );
}
