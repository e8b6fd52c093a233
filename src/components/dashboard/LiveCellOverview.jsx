import { getCellStatistics } from '../../battery/cellStatistics';
import useLiveValue from '../../hooks/useLiveValue';
import CellOverviewCard from '../cells/CellOverviewCard';

/** The chart of the Cells tab, for a Dashboard with room for it. */
export default function LiveCellOverview({ deviceId, isStale }) {
  const snapshot = useLiveValue(deviceId, liveDevice => liveDevice.snapshot);
  const statistics = snapshot && getCellStatistics(snapshot.cellV);
  return (
    statistics && (
      <CellOverviewCard
        snapshot={snapshot}
        statistics={statistics}
        isStale={isStale}
      />
    )
  );
}
