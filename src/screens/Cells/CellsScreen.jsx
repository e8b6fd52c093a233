import { useTranslation } from 'react-i18next';
import { getCellStatistics } from '../../battery/cellStatistics';
import CellOverviewCard from '../../components/cells/CellOverviewCard';
import CellTable from '../../components/cells/CellTable';
import ActionButton from '../../components/common/ActionButton';
import NoticeBanner from '../../components/common/NoticeBanner';
import StateMessage from '../../components/common/StateMessage';
import LiveScreenLayout from '../../components/connection/LiveScreenLayout';
import useActiveDevice from '../../hooks/useActiveDevice';

export default function CellsScreen({ navigation }) {
  const { t } = useTranslation();
  const device = useActiveDevice();

  function renderCells({ snapshot, status: { isStale } }) {
    const statistics = getCellStatistics(snapshot.cellV);
    if (statistics === null) {
      return (
        <StateMessage
          icon="battery-off-outline"
          title={t('cells.empty.title')}
          message={t('cells.empty.message')}
          action={{
            label: t('cells.empty.action'),
            onPress: () => navigation.navigate('Advanced'),
          }}
        />
      );
    }
    return (
      <>
        <CellOverviewCard
          snapshot={snapshot}
          statistics={statistics}
          isStale={isStale}
        />
        <CellTable
          snapshot={snapshot}
          statistics={statistics}
          isStale={isStale}
        />
        <NoticeBanner message={t('cells.wireNote')} />
        <ActionButton
          variant="tonal"
          icon="heart-pulse"
          label={t('cells.openHealth')}
          onPress={() => navigation.navigate('Health', { deviceId: device.id })}
        />
      </>
    );
  }

  return (
    <LiveScreenLayout
      tabName="Cells"
      device={device}
      skeletonHeights={[330, 280]}
      renderValues={renderCells}
    />
  );
}
