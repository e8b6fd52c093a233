import { useTranslation } from 'react-i18next';
import LoadFailureMessage from '../../components/common/LoadFailureMessage';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import StateMessage from '../../components/common/StateMessage';
import EventTimeline from '../../components/events/EventTimeline';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { getHistoryParameters } from '../../config/eventDetails';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDevices from '../../hooks/useDevices';
import usePlatform from '../../hooks/usePlatform';
import useTimeline from '../../hooks/useTimeline';
import { getDeviceLabel } from '../../utils/deviceLabel';
import { MINUTE_MS } from '../../utils/timing';

const SKELETON_HEIGHTS = [132, 132, 132];

export default function EventsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { deviceId } = route.params;
  const { devices } = useDevices();
  const device = devices.find(({ id }) => id === deviceId);
  const { entries, hasFailed, reloadTimeline, loadNextPage } =
    useTimeline(deviceId);
  const nowTs = useCurrentTime(MINUTE_MS);

  const openHistory = params =>
    navigation.popTo('Tabs', { screen: 'History', params });

  function renderContent() {
    if (hasFailed) {
      return (
        <LoadFailureMessage
          title={t('events.loadFailed')}
          onRetry={reloadTimeline}
        />
      );
    }
    if (entries === null) {
      return <SkeletonBlocks heights={SKELETON_HEIGHTS} />;
    }
    if (entries.length === 0) {
      const hasAlarms = device?.protocol !== 'JK04';
      return (
        <StateMessage
          icon="bell-check-outline"
          title={t('events.empty.title')}
          message={t(
            hasAlarms ? 'events.empty.message' : 'events.empty.unsupported',
          )}
          action={{
            label: t('events.empty.action'),
            variant: 'tonal',
            onPress: () => openHistory(),
          }}
        />
      );
    }
    return (
      <EventTimeline
        entries={entries}
        nowTs={nowTs}
        onSelect={entry =>
          openHistory(getHistoryParameters(entry, clock.now()))
        }
        onEndReached={loadNextPage}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('events.title')}
      subtitle={device && getDeviceLabel(device, devices)}
      onBack={navigation.goBack}
      isScrollable={!entries?.length}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
