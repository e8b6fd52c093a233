import { DEFAULT_PREFERENCES } from '../../src/config/preferences';
import { createPreferenceService } from '../../src/services/preferenceService';

test('unreadable preferences give the defaults', async () => {
  const service = createPreferenceService({
    preferenceStorage: { getItem: async () => '{"theme":' },
  });

  await service.loadPreferences();

  expect(service.getPreferences()).toEqual(DEFAULT_PREFERENCES);
});

test('a change that cannot be stored is taken back', async () => {
  const service = createPreferenceService({
    preferenceStorage: { setItem: () => Promise.reject(new Error('ENOSPC')) },
  });

  await expect(
    service.updatePreferences({ retentionDays: 30 }),
  ).rejects.toThrow('ENOSPC');

  expect(service.getPreferences().retentionDays).toBeNull();
});
