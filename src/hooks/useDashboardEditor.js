import { useState } from 'react';
import { getReportedMetricKeys } from '../config/metrics';
import useDevices from './useDevices';
import useLiveValue from './useLiveValue';

/**
 * Edits the Profile of `device`. Each change shows at once, and is taken back if it cannot be stored.
 * `tiles` lists the metrics that the device reports as `{ key, isVisible }`.
 */
export default function useDashboardEditor(device) {
  const { updateDeviceProfile } = useDevices();
  const reportedKeys = useLiveValue(device.id, ({ snapshot }) =>
    getReportedMetricKeys(device.protocol, snapshot),
  );
  const [profile, setProfile] = useState(device.profile);
  // A Profile orders only its visible tiles. This order includes hidden ones, so that a row stays in position when it is switched.
  const [rowOrder, setRowOrder] = useState(profile.tiles);
  const orderedKeys = [...new Set([...rowOrder, ...reportedKeys])];
  const listedKeys = orderedKeys.filter(key => reportedKeys.includes(key));

  async function changeProfile(changes) {
    setProfile({ ...profile, ...changes });
    if (!(await updateDeviceProfile(device.id, changes))) {
      setProfile(profile);
      setRowOrder(rowOrder);
    }
  }

  /** A tile that the device does not report at the moment stays in the Profile. */
  function reorderTiles(keys) {
    const newOrder = [...new Set([...keys, ...orderedKeys])];
    setRowOrder(newOrder);
    changeProfile({
      tiles: newOrder.filter(key => profile.tiles.includes(key)),
    });
  }

  return {
    profile,
    tiles: listedKeys.map(key => ({
      key,
      isVisible: profile.tiles.includes(key),
    })),
    changeProfile,
    reorderTiles,

    moveTile(key, toIndex) {
      const keys = listedKeys.filter(otherKey => otherKey !== key);
      keys.splice(toIndex, 0, key);
      reorderTiles(keys);
    },

    setTileVisible(key, isVisible) {
      const isShown = otherKey =>
        otherKey === key ? isVisible : profile.tiles.includes(otherKey);
      changeProfile({ tiles: orderedKeys.filter(isShown) });
    },
  };
}
