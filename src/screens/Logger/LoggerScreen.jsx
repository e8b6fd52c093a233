import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import StateMessage from '../../components/common/StateMessage';
import TitledSection from '../../components/common/TitledSection';
import ScreenLayout from '../../components/layout/ScreenLayout';
import useDevices from '../../hooks/useDevices';
import { getDeviceLabel } from '../../utils/deviceLabel';
import LoggerDetails from './LoggerDetails';

/** Shows the logger of `route.params.deviceId`. Without one: the only logger, a choice, or an empty state. */
export default function LoggerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { devices } = useDevices();
  // The demo logger has the id of the demo battery.
  const loggers = devices.filter(({ kind }) => kind !== 'bms');
  const logger =
    loggers.length === 1
      ? loggers[0]
      : loggers.find(({ id }) => id === route.params?.deviceId);
  const getLoggerName = device =>
    device.kind === 'demo'
      ? t('logger.demoName')
      : getDeviceLabel(device, devices);

  if (logger !== undefined) {
    return (
      <LoggerDetails
        key={logger.id}
        logger={logger}
        name={getLoggerName(logger)}
      />
    );
  }
  return (
    <ScreenLayout title={t('logger.title')} onBack={navigation.goBack}>
      {loggers.length === 0 ? (
        <StateMessage
          icon="chip"
          title={t('logger.empty.title')}
          message={t('logger.empty.message')}
          action={{
            label: t('logger.empty.action'),
            onPress: () => navigation.navigate('Devices'),
          }}
        />
      ) : (
        <TitledSection title={t('logger.choose')}>
          <RowGroup>
            {loggers.map(device => (
              <ListRow
                key={device.id}
                icon="chip"
                label={getLoggerName(device)}
                onPress={() =>
                  navigation.push('Logger', { deviceId: device.id })
                }
              />
            ))}
          </RowGroup>
        </TitledSection>
      )}
    </ScreenLayout>
  );
}
