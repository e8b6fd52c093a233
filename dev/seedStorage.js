import { createServices } from '../src/services/createServices';
import { BMS_PRESETS } from './devices/presets';

/**
 * Stores what a user would have saved before a launch, and resolves with the (unstarted) services that did it.
 *
 * @param {import('../src/types/platform').PlatformAdapters} platformAdapters
 * @param {object} seed
 * @param {object[]} [seed.devices] Device fields. The defaults describe the simulated BMS of that `protocol`.
 *   The first device is the most recently seen one.
 * @param {Partial<import('../src/types/device').Preferences>} [seed.preferences]
 * @param {boolean} [seed.isDemo] Turns demo mode on.
 */
export async function seedStorage(
  platformAdapters,
  { devices = [], preferences = {}, isDemo = false },
) {
  const services = createServices(platformAdapters);
  await services.load();
  await services.preferenceService.updatePreferences(preferences);
  for (const [
    index,
    { protocol = 'JK02_32S', ...fields },
  ] of devices.entries()) {
    const preset = BMS_PRESETS[protocol];
    await services.deviceService.saveDevice({
      kind: 'bms',
      protocol,
      bleId: preset?.bleId,
      model: preset?.name,
      serialNumber: preset?.serialNumber,
      lastSeenAt: platformAdapters.clock.now() - (index + 1) * 1000,
      ...fields,
    });
  }
  if (isDemo) {
    await services.deviceService.setDemoMode(true);
  }
  return services;
}
