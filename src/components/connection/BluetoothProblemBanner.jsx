import { useTranslation } from 'react-i18next';
import NoticeBanner from '../common/NoticeBanner';

const PROBLEM_ICONS = {
  permissionDenied: 'bluetooth-settings',
  bluetoothOff: 'bluetooth-off',
  locationServicesOff: 'map-marker-off',
  bluetoothUnsupported: 'bluetooth-off',
};

export const isBluetoothProblem = code => code in PROBLEM_ICONS;

/** @param {{problem: import('../../types/connection').BluetoothProblem, onOpenSettings: () => void}} props */
export default function BluetoothProblemBanner({ problem, onOpenSettings }) {
  const { t } = useTranslation();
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
              onPress: () => onOpenSettings(),
            }
          : undefined
      }
    />
  );
}
