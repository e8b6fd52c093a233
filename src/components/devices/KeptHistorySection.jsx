import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import { getDeviceLabel } from '../../utils/deviceLabel';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';
import ConfirmationSheet from '../layout/ConfirmationSheet';

/** The deleted devices whose history is still on the phone. */
export default function KeptHistorySection({ keptDevices, onOpen, onErase }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const [deviceToErase, setDeviceToErase] = useState(null);
  const getLabel = device => getDeviceLabel(device, keptDevices);

  function confirmErase() {
    setDeviceToErase(null);
    onErase(deviceToErase.id);
  }

  return (
    <TitledSection title={t('devices.kept.title')}>
      <RowGroup>
        {keptDevices.map(device => (
          <View key={device.id} style={styles.row}>
            <View style={styles.summary}>
              <ListRow
                icon="history"
                label={getLabel(device)}
                description={t('devices.kept.deletedOn', {
                  date: formatTimestamp(device.deletedAt, 'date'),
                })}
                trailing={false}
                onPress={() => onOpen(device)}
              />
            </View>
            <IconAction
              icon="trash-can-outline"
              color="onSurfaceVariant"
              label={t('devices.kept.eraseFor', { name: getLabel(device) })}
              onPress={() => setDeviceToErase(device)}
            />
          </View>
        ))}
      </RowGroup>
      {deviceToErase && (
        <ConfirmationSheet
          isDestructive
          title={t('devices.kept.eraseTitle', {
            name: getLabel(deviceToErase),
          })}
          message={t('devices.kept.eraseMessage')}
          confirmLabel={t('devices.kept.erase')}
          onConfirm={confirmErase}
          onDismiss={() => setDeviceToErase(null)}
        />
      )}
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  summary: { flex: 1 },
});
