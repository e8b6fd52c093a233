import { useTranslation } from 'react-i18next';
import FailureView from './FailureView';

export default function StartupFailure({ errorCode, onRetry }) {
  const { t } = useTranslation();
  return (
    <FailureView
      icon="database-alert-outline"
      title={t(`startup.${errorCode}.title`)}
      message={t(`startup.${errorCode}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
