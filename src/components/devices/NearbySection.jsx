import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCAN_DURATION_S } from '../../config/devices';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import useThemedStyles from '../../hooks/useThemedStyles';
import { SECOND_MS } from '../../utils/timing';
import ProgressTrack from '../common/ProgressTrack';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';
import ScanMessage from './ScanMessage';
import ScanResultRow from './ScanResultRow';

/** The progress and the results of `scan`. `knownDevices` lists the saved devices before the deleted ones. */
export default function NearbySection({ scan, knownDevices, onSelect }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const styles = useThemedStyles(createStyles);
  const { status, remainingS, results } = scan;

  function formatNote() {
    if (status === 'scanning' || status === 'waiting') {
      return t(`devices.scan.${status}`, {
        duration: formatDuration(remainingS * SECOND_MS),
      });
    }
    return results.length > 0
      ? t('devices.scan.foundCount', { count: results.length })
      : null;
  }

  // The progress bar overlays the card, so that no row moves under the finger when the scan ends.
  return (
    <TitledSection title={t('devices.scan.title')} note={formatNote()}>
      <View style={styles.content}>
        <ScanMessage scan={scan} />
        {results.length > 0 && (
          <RowGroup>
            {results.map(scanResult => (
              <ScanResultRow
                key={scanResult.bleId}
                scanResult={scanResult}
                knownDevice={knownDevices.find(
                  ({ bleId }) => bleId === scanResult.bleId,
                )}
                onPress={() => onSelect(scanResult)}
              />
            ))}
          </RowGroup>
        )}
        {status === 'scanning' && (
          <View style={styles.progress}>
            <ProgressTrack
              height={3}
              label={t('devices.scan.progress')}
              ratio={1 - (remainingS - 1) / SCAN_DURATION_S}
            />
          </View>
        )}
      </View>
    </TitledSection>
  );
}

const createStyles = ({ radii }) =>
  StyleSheet.create({
    content: { gap: SPACING.md, overflow: 'hidden', borderRadius: radii.card },
    progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  });
