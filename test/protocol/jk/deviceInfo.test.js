import { getProtocolHint } from '../../../src/protocol/jk/detection';
import { decodeDeviceInfo } from '../../../src/protocol/jk/deviceInfoTable';
import { hasJkManufacturerData } from '../../../src/protocol/jk/gatt';
import { redactDeviceInfoFrame } from '../../../src/protocol/jk/redaction';
import { buildDeviceInfoFrame, writeChecksum } from './frameBuilders';

test('decodes the identity and no passcode', () => {
  expect(decodeDeviceInfo(buildDeviceInfoFrame())).toEqual({
    model: 'JK_B2A8S20P',
    hwVersion: '11.XW',
    fwVersion: '11.48',
    name: 'House bank',
    serialNumber: '4052719000012345',
    writableRegisters: [0x04, 0x22],
  });
});

test('redaction zeroes the passcodes and the user data, and renews the checksum', () => {
  const expectedFrame = buildDeviceInfoFrame()
    .fill(0, 62, 78)
    .fill(0, 102, 150);

  expect(redactDeviceInfoFrame(buildDeviceInfoFrame())).toEqual(
    writeChecksum(expectedFrame),
  );
});

test('redaction can also remove the name and the serial number', () => {
  const frame = redactDeviceInfoFrame(buildDeviceInfoFrame(), {
    shouldRemoveIdentity: true,
  });

  expect(decodeDeviceInfo(frame)).toMatchObject({
    model: 'JK_B2A8S20P',
    name: '',
    serialNumber: '',
  });
});

test('redaction leaves its argument unchanged', () => {
  const frame = buildDeviceInfoFrame();

  redactDeviceInfoFrame(frame);

  expect(frame).toEqual(buildDeviceInfoFrame());
});

test.each([
  ['JK-PB2A16S20P', '19.27', 'JK02_32S'],
  ['JK_B2A8S20P', '11.288H', 'JK02_32S'],
  ['JK-B2A24S20P', '10.02', 'JK02_24S'],
  ['JK-BD6A20S10P', '4.1.7', 'JK02_24S'],
  ['JK-B5A24S', '8.0.3M', 'JK04'],
  ['JK-B2A16S', '3.3.0', 'JK04'],
  ['JK-B2A16S', '', null],
])(
  'model %s with firmware "%s" suggests %s',
  (model, fwVersion, expectedProtocol) => {
    expect(getProtocolHint({ model, fwVersion })).toBe(expectedProtocol);
  },
);

test.each([
  [Uint8Array.of(0x65, 0x0b, 0x88, 0xa0, 1, 2, 3, 4, 5, 6), true],
  [Uint8Array.of(0x4a, 0x4b, 0x00, 0x01), true],
  [Uint8Array.of(0x65, 0x0b), false],
  [Uint8Array.of(0x4c, 0x00, 0x02, 0x15), false],
  [null, false],
])('manufacturer data %p is from JK: %p', (manufacturerData, isExpected) => {
  expect(hasJkManufacturerData(manufacturerData)).toBe(isExpected);
});
