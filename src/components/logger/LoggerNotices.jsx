import { useTranslation } from 'react-i18next';
import NoticeBanner from '../common/NoticeBanner';
import RelayNotice from '../connection/RelayNotice';
import LinkProblem from './LinkProblem';

/** The banners for the problems in a LoggerState. SyncSummary reports a failed sync. */
export default function LoggerNotices({ state, onRetry }) {
  const { t } = useTranslation();
  const { linkState, status, errorCode } = state;
  const errorKeys = [
    errorCode === 'storageFailed' && 'common.saveFailed',
    status?.hasWriteError && 'logger.errors.writeFailed',
  ].filter(Boolean);

  return (
    <>
      {linkState === 'offline' && (
        <LinkProblem
          errorCode={state.linkErrorCode}
          isFullScreen={status === null}
          onRetry={onRetry}
        />
      )}
      {errorKeys.map(key => (
        <NoticeBanner
          key={key}
          tone="error"
          title={t(`${key}.title`)}
          message={t(`${key}.message`)}
        />
      ))}
      <RelayNotice batteryId={state.batteryId} />
    </>
  );
}
