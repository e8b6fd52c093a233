import { isLinkLive } from '../config/linkQuality';
import useLiveValue from './useLiveValue';

/** The connection state and the state of charge of `device`: live if `isLive`, otherwise the last known. */
export default function useDeviceSummary(device) {
  return useLiveValue(device.id, ({ status, snapshot }) => ({
    connectionState: status.state,
    isLive: isLinkLive(status),
    socPct: snapshot?.socPct ?? device.lastSocPct,
  }));
}
