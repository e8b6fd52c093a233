import { screen } from '@testing-library/react-native';
import { BMS_PRESETS } from '../../dev/devices/presets';
import { renderConnectedApp } from './renderApp';

/** Long enough to read twice, then write and read back one value, and shorter than the toast that follows. */
export const SINGLE_WRITE_DURATION_MS = 4000;

export const getInputText = label => screen.getByLabelText(label).props.value;

/**
 * Launches the App with "House", a connected and writable LiFePO4 pack, and opens its settings editor.
 * `storedValues` override the settings of the simulated BMS. Other options go to `renderConnectedApp`.
 */
export async function openSettingsEditor({
  device,
  storedValues = {},
  entryButton = 'Edit settings',
  prepare,
  ...options
} = {}) {
  const preset = BMS_PRESETS[device?.protocol ?? 'JK02_32S'];
  const { bleId } = preset;
  const app = await renderConnectedApp({
    hasPresets: false,
    device: { readOnly: false, chemistry: 'lifepo4', ...device },
    async prepare(phone, services) {
      phone.environment.addBms({
        ...preset,
        settings: { ...preset.settings, ...storedValues },
      });
      await prepare?.(phone, services);
    },
    ...options,
  });
  await app.openTab('Advanced');
  await app.press(entryButton);

  async function confirmWrite(durationMs = SINGLE_WRITE_DURATION_MS) {
    await app.press('Write to BMS');
    await app.advanceTime(durationMs);
  }

  return {
    ...app,
    bms: app.environment.getPeripheral(bleId),
    confirmWrite,
    getSentValues: () =>
      app.environment
        .getSettingWrites(bleId)
        .map(({ key, value }) => [key, value]),

    /** Types `text` into a field of `group`. */
    async editSetting(group, label, text) {
      await app.openTab(new RegExp(`^${group}`));
      await app.enterText(label, text);
    },

    async saveAndConfirm(durationMs) {
      await app.press('Save');
      await confirmWrite(durationMs);
    },
  };
}
