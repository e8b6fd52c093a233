import { JK_SERVICE_UUID } from '../../../src/protocol/jk/gatt';
import { LOGGER_SERVICE_UUID } from '../../../src/protocol/logger/gatt';
import { mergeAdvertisement } from '../../../src/services/devices/scanResults';

const JK_MANUFACTURER_DATA = Uint8Array.of(0x4a, 0x4b, 0x00, 0x01);

const mergeAdvertisements = (...fieldSets) =>
  fieldSets
    .map(fields => ({
      bleId: 'A',
      name: null,
      rssi: -60,
      serviceUuids: [JK_SERVICE_UUID],
      manufacturerData: null,
      ...fields,
    }))
    .reduce(mergeAdvertisement, []);

test('JK manufacturer data sorts before loggers and unknown devices', () => {
  const results = mergeAdvertisements(
    { bleId: 'A' },
    { bleId: 'B', serviceUuids: [LOGGER_SERVICE_UUID] },
    { bleId: 'C', manufacturerData: JK_MANUFACTURER_DATA },
  );
  expect(results).toMatchObject([
    { bleId: 'C', category: 'jkBms' },
    { bleId: 'B', category: 'logger' },
    { bleId: 'A', category: 'unknown' },
  ]);
});

test('a new RSSI does not change the order', () => {
  const results = mergeAdvertisements(
    { bleId: 'A' },
    { bleId: 'B' },
    { bleId: 'A', rssi: -90 },
  );
  expect(results).toMatchObject([{ bleId: 'A', rssi: -90 }, { bleId: 'B' }]);
});

test('a packet without name and manufacturer data keeps the earlier ones', () => {
  const results = mergeAdvertisements(
    { name: 'House', manufacturerData: JK_MANUFACTURER_DATA },
    {},
  );
  expect(results).toMatchObject([{ name: 'House', category: 'jkBms' }]);
});
