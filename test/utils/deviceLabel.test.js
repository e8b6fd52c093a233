import { getDeviceLabel } from '../../src/utils/deviceLabel';

function getLabels(...fieldSets) {
  const devices = fieldSets.map((fields, index) => ({
    id: `id${index}`,
    name: 'House',
    bleId: `C8:47:80:00:AB:0${index}`,
    serialNumber: null,
    ...fields,
  }));
  return devices.map(device => getDeviceLabel(device, devices));
}

test('a unique name has no suffix', () => {
  expect(getLabels({}, { name: 'Boat' })).toEqual(['House', 'Boat']);
});

test('equal names end with the last digits of the serial number', () => {
  expect(
    getLabels({ serialNumber: '40724172' }, { serialNumber: '40724173' }),
  ).toEqual(['House (4172)', 'House (4173)']);
});

test.each([null, '', '40724172'])(
  'equal names with the same serial number %p end with the Bluetooth id',
  serialNumber => {
    expect(getLabels({ serialNumber }, { serialNumber })).toEqual([
      'House (AB00)',
      'House (AB01)',
    ]);
  },
);
