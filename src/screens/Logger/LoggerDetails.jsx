import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import StateMessage from '../../components/common/StateMessage';
import StatusPill from '../../components/common/StatusPill';
import ColumnGrid from '../../components/layout/ColumnGrid';
import ScreenLayout from '../../components/layout/ScreenLayout';
import LoggerNotices from '../../components/logger/LoggerNotices';
import LoggerSheet from '../../components/logger/LoggerSheet';
import RecordingSection from '../../components/logger/RecordingSection';
import StorageSection from '../../components/logger/StorageSection';
import SyncCard from '../../components/logger/SyncCard';
import SyncSummary from '../../components/logger/SyncSummary';
import { SPACING } from '../../config/theme/dimensions';
import useDevices from '../../hooks/useDevices';
import useLogger from '../../hooks/useLogger';
import { getDeviceLabel } from '../../utils/deviceLabel';
import { HOUR_MS, SECOND_MS } from '../../utils/timing';

const MIN_HISTORY_RANGE_MS = HOUR_MS;
const SKELETON_HEIGHTS = [160, 110, 220];
const DOT_COLORS = {
  idle: 'outline',
  connecting: 'warning',
  connected: 'success',
  offline: 'error',
};

export default function LoggerDetails({ logger, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { devices, keptDevices, activeDeviceId, selectDevice } = useDevices();
  const { state, actions } = useLogger(logger.id);
  const [choice, setChoice] = useState(null);
  if (state === null) {
    return null;
  }

  const { linkState, status, summary } = state;
  const battery = [...devices, ...keptDevices].find(
    ({ id }) => id === state.batteryId,
  );
  const batteryName = battery && getDeviceLabel(battery, devices);

  function openHistory() {
    const { batteryId, fromTs, toTs } = summary.syncedRange;
    if (!devices.some(({ id }) => id === batteryId)) {
      navigation.navigate('KeptHistory', { deviceId: batteryId });
      return;
    }
    selectDevice(batteryId);
    navigation.popTo('Tabs', {
      screen: 'History',
      params: {
        fromTs: Math.min(fromTs, toTs - MIN_HISTORY_RANGE_MS),
        // A range excludes its end.
        toTs: toTs + SECOND_MS,
      },
    });
  }

  function openDevices() {
    if (battery === undefined || battery.deletedAt) {
      actions.releaseBmsForScan();
    }
    if (activeDeviceId === null) {
      navigation.popTo('Welcome');
    } else {
      navigation.navigate('Devices');
    }
  }

  return (
    <ScreenLayout
      title={t('logger.title')}
      subtitle={name}
      onBack={navigation.goBack}
      actions={
        <View style={styles.chip}>
          <StatusPill
            label={t(`connection.states.${linkState}`)}
            dotColor={DOT_COLORS[linkState]}
          />
        </View>
      }
    >
      <LoggerNotices state={state} onRetry={actions.reconnect} />
      {status === null && linkState !== 'offline' && (
        <SkeletonBlocks heights={SKELETON_HEIGHTS} />
      )}
      {status?.config.target === null && (
        <StateMessage
          icon="chip"
          title={t('logger.unconfigured.title')}
          message={t('logger.unconfigured.message')}
          action={{
            label: t('logger.unconfigured.action'),
            onPress: () => setChoice({ type: 'battery' }),
          }}
        />
      )}
      {status?.config.target && (
        <>
          <SyncCard
            state={state}
            batteryName={batteryName}
            onSync={actions.sync}
            onStop={actions.cancelOperation}
          />
          {summary && (
            <SyncSummary
              summary={summary}
              onViewHistory={openHistory}
              onChangeRetention={() => navigation.navigate('AppSettings')}
            />
          )}
          {state.lastSyncTs !== null && (
            <ActionButton
              variant="text"
              label={t('logger.sync.restart')}
              disabled={state.operationType === 'sync'}
              onPress={actions.resync}
            />
          )}
          <ColumnGrid minColumnWidth={320} maxColumnCount={2}>
            <StorageSection status={status} />
            <RecordingSection
              state={state}
              batteryName={batteryName}
              onChange={type => setChoice({ type })}
            />
          </ColumnGrid>
          <ActionButton
            variant="dangerText"
            label={t('logger.erase.action')}
            disabled={state.operationType === 'sync'}
            onPress={() => setChoice({ type: 'erase' })}
          />
        </>
      )}
      {isFocused && (state.prompt ?? choice) && (
        <LoggerSheet
          state={state}
          actions={actions}
          isDemo={logger.kind === 'demo'}
          choice={choice}
          setChoice={setChoice}
          onAddBattery={openDevices}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ chip: { marginRight: SPACING.sm } });
