import { useTranslation } from 'react-i18next';
import StateMessage from './StateMessage';

/** The error state of a screen whose stored data could not be read. */
export default function LoadFailureMessage({ title, onRetry }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      isError
      icon="database-alert-outline"
      title={title}
      message={t('history.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
