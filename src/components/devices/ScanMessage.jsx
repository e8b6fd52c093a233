import { useTranslation } from 'react-i18next';
import useBluetoothProblem from '../../hooks/useBluetoothProblem';
import NoticeBanner from '../common/NoticeBanner';
import BluetoothProblemBanner from '../connection/BluetoothProblemBanner';

const MESSAGES_BY_STATUS = {
  idle: { messageKey: 'devices.scan.hint' },
  blocked: { messageKey: 'devices.scan.hint' },
  starting: { messageKey: 'devices.scan.searching' },
  scanning: { messageKey: 'devices.scan.searching' },
  waiting: { icon: 'timer-sand', messageKey: 'devices.scan.waitingMessage' },
  finished: {
    icon: 'magnify-close',
    titleKey: 'devices.scan.nothingFound.title',
    messageKey: 'devices.scan.nothingFound.message',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'error',
    titleKey: 'devices.scan.failed.title',
    messageKey: 'devices.scan.failed.message',
  },
};

/** Shows the BluetoothProblem, or else why `scan` has no results. */
export default function ScanMessage({ scan }) {
  const { t } = useTranslation();
  const { bluetoothProblem } = useBluetoothProblem();
  if (bluetoothProblem !== null) {
    return <BluetoothProblemBanner problem={bluetoothProblem} />;
  }
  if (scan.results.length > 0) {
    return null;
  }
  const {
    icon = 'bluetooth-audio',
    tone,
    titleKey,
    messageKey,
  } = MESSAGES_BY_STATUS[scan.status];
  return (
    <NoticeBanner
      icon={icon}
      tone={tone}
      title={titleKey && t(titleKey)}
      message={t(messageKey)}
    />
  );
}
