import { DEFAULT_PROFILE } from '../../src/config/profile';
import { createBmsSettingRepository } from '../../src/database/bmsSettingRepository';
import { createDeviceRepository } from '../../src/database/deviceRepository';
import { createSettingChangeRepository } from '../../src/database/settingChangeRepository';
import { createSettingsBackupRepository } from '../../src/database/settingsBackupRepository';
import { DATABASE_VARIANTS, openTestDatabase } from '../support/testDatabase';

const TIME_MS = Date.UTC(2027, 0, 11);
const SETTINGS = {
  protocol: 'JK02_24S',
  values: { balanceStartV: 3.448, shortCircuitDelayUs: 1500 },
  writableKeys: ['balanceStartV'],
  readAt: TIME_MS,
  isVerified: true,
};
const BACKUP = {
  name: "Bob's'; DROP TABLE device; --",
  createdAt: TIME_MS,
  values: SETTINGS.values,
};
const CHANGE = {
  changedAt: TIME_MS,
  key: 'balanceStartV',
  oldValue: 3.3,
  newValue: 3.448,
  origin: 'edit',
  status: 'unconfirmed',
};

describe.each(DATABASE_VARIANTS)(
  'on $engine SQLite with $platform binding',
  variant => {
    let devices, settings, backups, changes, deviceKey;

    beforeEach(async () => {
      const database = await openTestDatabase(variant);
      devices = createDeviceRepository(database);
      settings = createBmsSettingRepository(database);
      backups = createSettingsBackupRepository(database);
      changes = createSettingChangeRepository(database);
      const device = await devices.insertDevice({
        id: 'house',
        name: 'House',
        bleId: 'A',
        kind: 'bms',
        protocol: 'JK02_24S',
        createdAt: TIME_MS,
        profile: DEFAULT_PROFILE,
      });
      deviceKey = device.key;
    });

    test('new settings replace all old ones', async () => {
      await settings.replaceSettings(deviceKey, {
        ...SETTINGS,
        values: { cellCount: 4 },
      });
      await settings.replaceSettings(deviceKey, SETTINGS);

      expect(await settings.findSettings(deviceKey)).toEqual(SETTINGS);
    });

    test('backups are listed newest first, with their names as text', async () => {
      await backups.insertBackup(deviceKey, { ...BACKUP, name: null });
      await backups.insertBackup(deviceKey, BACKUP);

      expect(await backups.listBackups(deviceKey)).toMatchObject([
        BACKUP,
        { name: null },
      ]);
    });

    test('deleting a backup keeps the others', async () => {
      await backups.insertBackup(deviceKey, BACKUP);
      await backups.insertBackup(deviceKey, { ...BACKUP, name: 'Newest' });
      const [newestBackup] = await backups.listBackups(deviceKey);

      await backups.deleteBackup(deviceKey, newestBackup.id);

      expect(await backups.listBackups(deviceKey)).toMatchObject([BACKUP]);
    });

    test('resolving changes only the unconfirmed entry', async () => {
      await changes.insertChange(deviceKey, {
        ...CHANGE,
        status: 'notApplied',
      });
      await changes.insertChange(deviceKey, CHANGE);

      await changes.updateUnconfirmedChange(deviceKey, 'applied');

      expect(await changes.listChanges(deviceKey)).toMatchObject([
        { ...CHANGE, status: 'applied' },
        { status: 'notApplied' },
      ]);
    });

    test('erasing a device erases its settings, backups and change log', async () => {
      await settings.replaceSettings(deviceKey, SETTINGS);
      await backups.insertBackup(deviceKey, BACKUP);
      await changes.insertChange(deviceKey, CHANGE);

      await devices.deleteDevice('house');

      expect(await settings.findSettings(deviceKey)).toBeNull();
      expect(await backups.listBackups(deviceKey)).toEqual([]);
      expect(await changes.listChanges(deviceKey)).toEqual([]);
    });
  },
);
