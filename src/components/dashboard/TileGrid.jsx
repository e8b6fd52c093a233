import { METRICS } from '../../config/metrics';
import useLiveValue from '../../hooks/useLiveValue';
import ColumnGrid from '../layout/ColumnGrid';
import MetricTile from './MetricTile';

const MIN_TILE_WIDTHS = { small: 136, large: 280 };
const MAX_COLUMN_COUNT = 3;

/** The tiles of a Profile that the device has values for. */
export default function TileGrid({
  deviceId,
  profile,
  isStale,
  onOpenHistory,
}) {
  const metricKeys = useLiveValue(deviceId, ({ snapshot }) =>
    profile.tiles.filter(
      key => snapshot && METRICS[key].selectValue(snapshot) !== null,
    ),
  );
  return (
    <ColumnGrid
      minColumnWidth={MIN_TILE_WIDTHS[profile.tileSize]}
      maxColumnCount={MAX_COLUMN_COUNT}
    >
      {metricKeys.map(key => (
        <MetricTile
          key={key}
          deviceId={deviceId}
          metricKey={key}
          isLarge={profile.tileSize === 'large'}
          isStale={isStale}
          onOpenHistory={onOpenHistory}
        />
      ))}
    </ColumnGrid>
  );
}
