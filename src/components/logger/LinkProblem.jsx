import { useTranslation } from 'react-i18next';
import NoticeBanner from '../common/NoticeBanner';
import StateMessage from '../common/StateMessage';
import BluetoothProblemBanner, {
  isBluetoothProblem,
} from '../connection/BluetoothProblemBanner';

/** Explains why the link to the logger is offline: as a banner, or filling a screen that has nothing else to show. */
export default function LinkProblem({ errorCode, isFullScreen, onRetry }) {
  const { t } = useTranslation();
  if (isBluetoothProblem(errorCode)) {
    return <BluetoothProblemBanner problem={errorCode} />;
  }
  const key =
    errorCode === 'incompatibleLogger' ? 'incompatible' : 'unreachable';
  const contentProps = {
    icon: 'access-point-off',
    title: t(`logger.${key}.title`),
    message: t(`logger.${key}.message`),
    action: { label: t('common.retry'), onPress: onRetry },
  };
  return isFullScreen ? (
    <StateMessage isError {...contentProps} />
  ) : (
    <NoticeBanner tone="warning" {...contentProps} />
  );
}
