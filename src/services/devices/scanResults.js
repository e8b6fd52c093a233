import { hasJkManufacturerData } from '../../protocol/jk/gatt';
import { LOGGER_SERVICE_UUID } from '../../protocol/logger/gatt';

const CATEGORY_ORDER = ['jkBms', 'logger', 'unknown'];

function getCategory({ serviceUuids, manufacturerData }) {
  if (serviceUuids.includes(LOGGER_SERVICE_UUID)) {
    return 'logger';
  }
  return hasJkManufacturerData(manufacturerData) ? 'jkBms' : 'unknown';
}

const getCategoryIndex = result => CATEGORY_ORDER.indexOf(result.category);

/**
 * Returns `results` with the ScanResult of `advertisement` added or updated. The order is by
 * category, then by discovery, so that a row does not move when its RSSI changes.
 */
export function mergeAdvertisement(results, advertisement) {
  const { bleId } = advertisement;
  const resultsByBleId = new Map(results.map(result => [result.bleId, result]));
  const previousResult = resultsByBleId.get(bleId);
  const category = getCategory(advertisement);

  // The name and the manufacturer data can arrive in separate packets.
  resultsByBleId.set(bleId, {
    bleId,
    name: advertisement.name?.trim() || (previousResult?.name ?? null),
    rssi: advertisement.rssi ?? previousResult?.rssi ?? null,
    category:
      category === 'unknown' ? previousResult?.category ?? category : category,
  });
  return [...resultsByBleId.values()].sort(
    (first, second) => getCategoryIndex(first) - getCategoryIndex(second),
  );
}
