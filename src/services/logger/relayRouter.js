import { MAX_RELEASE_DURATION_S } from '../../protocol/logger/limits';
import { createTimer } from '../../utils/timer';
import { SECOND_MS } from '../../utils/timing';
import { createRelayTransport } from './relayTransport';

const RELEASE_RENEWAL_INTERVAL_MS = (MAX_RELEASE_DURATION_S * SECOND_MS) / 2;

/**
 * Decides how the phone reaches each battery that a logger holds over Bluetooth: through the
 * relay, or directly while the logger is asked to release it. Call `updateRoutes` after any change.
 *
 * @param {object} dependencies
 * @param {object} options
 * @param {() => Map<string, object>} options.getLinksByBatteryId The link of each held battery's logger.
 * @param {(batteryIds: string[]) => void} options.onDirectChoiceChange
 */
export function createRelayRouter(
  { appState, clock, connectionService, settingsService },
  { getLinksByBatteryId, onDirectChoiceChange },
) {
  const routes = new Map();
  const retentions = new Set();
  const chosenBatteryIds = new Set();
  let subscriptions = [];

  /** An editor left open in the background must not keep the logger from recording. */
  function needsDirectLink(batteryId) {
    const isRetained = [...retentions].some(
      retention => retention.batteryId === batteryId,
    );
    const isWriting =
      routes.get(batteryId)?.isDirect === true &&
      settingsService.isWriting(batteryId);
    return (
      chosenBatteryIds.has(batteryId) ||
      isWriting ||
      (isRetained && appState.isForeground())
    );
  }

  /** An unreachable logger may not hold the BMS at all, and a release also ends by itself. */
  const requestRelease = (link, durationS) =>
    link.sendRequest(client => client.releaseBms(durationS)).catch(() => {});

  function renewRelease(route) {
    requestRelease(route.link, MAX_RELEASE_DURATION_S);
    route.timer.start(RELEASE_RENEWAL_INTERVAL_MS, () => renewRelease(route));
  }

  function removeRoute(batteryId) {
    routes.get(batteryId).timer.cancel();
    routes.delete(batteryId);
    connectionService.setRelayTransport(batteryId, null);
    setDirectChoice(batteryId, false);
  }

  function updateRoute(batteryId, link) {
    const isDirect = needsDirectLink(batteryId);
    const previousRoute = routes.get(batteryId);
    if (previousRoute?.link === link && previousRoute.isDirect === isDirect) {
      return;
    }
    const route = { link, isDirect, timer: createTimer(clock) };
    previousRoute?.timer.cancel();
    routes.set(batteryId, route);
    if (isDirect) {
      renewRelease(route);
      connectionService.setRelayTransport(batteryId, null);
      return;
    }
    const transport = createRelayTransport({ clock, link });
    connectionService.setRelayTransport(batteryId, transport);
    if (previousRoute?.isDirect) {
      requestRelease(link, 0);
    }
  }

  function updateRoutes() {
    const linksByBatteryId = getLinksByBatteryId();
    for (const batteryId of routes.keys()) {
      if (!linksByBatteryId.has(batteryId)) {
        removeRoute(batteryId);
      }
    }
    linksByBatteryId.forEach((link, batteryId) => updateRoute(batteryId, link));
  }

  /** The user's choice of a direct connection. It ends when the battery is disconnected. */
  function setDirectChoice(batteryId, isDirect) {
    if (isDirect === chosenBatteryIds.has(batteryId)) {
      return;
    }
    if (isDirect) {
      chosenBatteryIds.add(batteryId);
    } else {
      chosenBatteryIds.delete(batteryId);
    }
    onDirectChoiceChange([...chosenBatteryIds]);
    updateRoutes();
  }

  function handleConnectionStatus(batteryId, { state, reason }) {
    const route = routes.get(batteryId);
    if (state === 'idle') {
      setDirectChoice(batteryId, false);
    } else if (route?.isDirect && reason === 'connectFailed') {
      // The logger may have missed the release, or restarted since.
      renewRelease(route);
    }
  }

  return {
    updateRoutes,
    setDirectChoice,

    /** Connects directly until the returned function is called. No effect on a battery that no logger holds. */
    retainDirectLink(batteryId) {
      const retention = { batteryId };
      retentions.add(retention);
      updateRoutes();
      return () => {
        retentions.delete(retention);
        updateRoutes();
      };
    },

    start() {
      subscriptions = [
        appState.subscribe(updateRoutes),
        settingsService.on('writeReport', updateRoutes),
        connectionService.on('status', handleConnectionStatus),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
