import { useTranslation } from 'react-i18next';
import { isPackLive } from '../../battery/bankTotals';
import NoticeBanner from '../common/NoticeBanner';
import BluetoothProblemBanner, {
  isBluetoothProblem,
} from '../connection/BluetoothProblemBanner';

/** The banners that qualify a bank's totals. */
export default function BankNotices({
  packStates,
  hasVoltageMismatch,
  onRetry,
}) {
  const { t } = useTranslation();
  const bluetoothProblem = packStates
    .map(({ status }) => status.reason)
    .find(isBluetoothProblem);
  const excludedPacks = packStates.filter(pack => !isPackLive(pack));
  const hasTotals = excludedPacks.length < packStates.length;
  const isConnecting = excludedPacks.every(
    ({ status }) => status.state === 'connecting',
  );
  const retryAction = isConnecting
    ? undefined
    : { label: t('connection.actions.tryNow'), onPress: onRetry };
  return (
    <>
      {bluetoothProblem && (
        <BluetoothProblemBanner problem={bluetoothProblem} />
      )}
      {hasTotals && excludedPacks.length > 0 && (
        <NoticeBanner
          tone={isConnecting ? 'info' : 'warning'}
          title={t('banks.notices.leftOut.title', {
            count: excludedPacks.length,
          })}
          message={t('banks.notices.leftOut.message', {
            names: excludedPacks.map(({ label }) => label).join(', '),
          })}
          action={retryAction}
        />
      )}
      {!hasTotals && !isConnecting && !bluetoothProblem && (
        <NoticeBanner
          tone="warning"
          title={t('banks.notices.noTotals.title')}
          message={t('banks.notices.noTotals.message')}
          action={retryAction}
        />
      )}
      {hasVoltageMismatch && (
        <NoticeBanner
          tone="warning"
          title={t('banks.notices.voltageMismatch.title')}
          message={t('banks.notices.voltageMismatch.message')}
        />
      )}
    </>
  );
}
