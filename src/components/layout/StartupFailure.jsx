import { useTranslation } from 'react-i18next';
import DatabaseFailure from './DatabaseFailure';

/** A database from a newer release is intact, so it is not offered for replacement. */
export default function StartupFailure({ errorCode, onRetry, onReplace }) {
  const { t } = useTranslation();
  return (
    <DatabaseFailure
      errorCode={errorCode}
      action={{ label: t('common.retry'), onPress: onRetry }}
      onReplace={errorCode === 'databaseTooNew' ? undefined : onReplace}
    />
  );
}
