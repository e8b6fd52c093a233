import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useFormatter from '../../hooks/useFormatter';
import { SECOND_MS } from '../../utils/timing';
import IconNote from '../common/IconNote';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import TitledSection from '../common/TitledSection';

/** `onChange` receives the type of the choice. The rows cannot be pressed during an operation. */
export default function RecordingSection({ state, batteryName, onChange }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { config, firmwareVersion } = state.status;
  const bmsState = state.linkState === 'connected' && state.status.bmsState;
  const createPressHandler = type =>
    state.operationType === 'sync' ? undefined : () => onChange(type);

  return (
    <TitledSection
      title={t('logger.recording.title')}
      note={bmsState && t(`logger.recording.states.${bmsState}`)}
    >
      <RowGroup>
        <ListRow
          label={t('logger.recording.battery')}
          description={batteryName ? null : t('logger.recording.notSaved')}
          value={batteryName ?? config.target.name}
          onPress={createPressHandler('battery')}
        />
        <ListRow
          label={t('logger.recording.interval')}
          value={formatDuration(config.intervalS * SECOND_MS)}
          onPress={createPressHandler('interval')}
        />
        <View>
          <ListRow
            label={t('logger.recording.linkMode')}
            value={t(`logger.linkModes.${config.linkMode}.label`)}
            onPress={createPressHandler('linkMode')}
          />
          {bmsState === 'connecting' && (
            <View style={styles.hint}>
              <IconNote
                color="warning"
                icon="link-variant-off"
                text={t(`logger.recording.hints.${config.linkMode}`)}
              />
            </View>
          )}
        </View>
        <ListRow
          label={t('logger.recording.firmware')}
          value={firmwareVersion}
        />
      </RowGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: SPACING.md } });
