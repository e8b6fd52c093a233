import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import ListRow from '../common/ListRow';
import ThemedIcon from '../common/ThemedIcon';
import SignalBars from './SignalBars';

/** `knownDevice` is the saved or deleted Device with the same `bleId`, if any: a BMS does not advertise its protocol. */
export default function ScanResultRow({ scanResult, knownDevice, onPress }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { category, name, rssi } = scanResult;
  const isSaved = knownDevice?.deletedAt === null;
  const descriptionParts = [
    knownDevice?.kind === 'bms'
      ? knownDevice.protocol
      : t(`devices.scan.categories.${category}`),
    rssi !== null && formatQuantity('signalStrength', rssi).text,
    isSaved && t('devices.scan.alreadySaved'),
  ];
  return (
    <ListRow
      icon={category === 'logger' ? 'chip' : 'bluetooth'}
      label={isSaved ? knownDevice.name : name ?? t('devices.scan.unnamed')}
      description={descriptionParts.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.trailing}>
          {rssi !== null && <SignalBars rssi={rssi} />}
          <ThemedIcon name="chevron-right" />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
