import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';

export default function ScanButton({
  isRunning,
  hasFinished,
  onStart,
  onStop,
}) {
  const { t } = useTranslation();
  return isRunning ? (
    <ActionButton
      variant="tonal"
      label={t('devices.scan.stop')}
      onPress={onStop}
    />
  ) : (
    <ActionButton
      icon="bluetooth"
      label={t(hasFinished ? 'devices.scan.restart' : 'devices.scan.start')}
      onPress={onStart}
    />
  );
}
