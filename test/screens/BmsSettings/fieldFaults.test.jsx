import { screen } from '@testing-library/react-native';
import { BLE_IDS, BMS_PRESETS } from '../../../dev/devices/presets';
import { REQUEST_REGISTERS } from '../../../src/protocol/jk/commands';
import { COMMAND_OFFSETS } from '../../../src/protocol/jk/frame';
import { getInputText, openSettingsEditor } from '../../support/settingsApp';

const listCommands = app => app.environment.getCommands(BLE_IDS.JK02_32S);
const isWriteCommand = ({ register }) =>
  !Object.values(REQUEST_REGISTERS).includes(register);

const listRawValues = app =>
  listCommands(app)
    .filter(isWriteCommand)
    .map(({ bytes }) => Buffer.from(bytes).readUInt32LE(COMMAND_OFFSETS.value));

test('45 A and 4.004 V are sent as 45,000 and 4,004', async () => {
  const app = await openSettingsEditor({ device: { chemistry: 'liIon' } });

  await app.enterText('Overvoltage protection', '4.004');
  await app.editSetting('Current', 'Charge current limit', '45');
  await app.saveAndConfirm(8000);

  expect(listRawValues(app)).toEqual([45000, 4004]);
});

describe('unsupported request voltages', () => {
  const storedValues = { requestChargeV: null, requestFloatV: null };

  test('are hidden', async () => {
    await openSettingsEditor({ storedValues });

    expect(screen.getByLabelText('Full voltage')).toBeOnTheScreen();
    expect(screen.queryByText(/^Requested/)).toBeNull();
  });

  test('do not constrain another setting', async () => {
    const app = await openSettingsEditor({ storedValues });

    await app.enterText('Full voltage', '3.6');
    await app.saveAndConfirm();

    expect(app.bms.getSettings().socFullV).toBe(3.6);
  });
});

test('a write waits 1 s after the settings read, and a read-back follows it', async () => {
  const app = await openSettingsEditor();

  await app.enterText('Power-off voltage', '2.4');
  await app.saveAndConfirm();

  const [read, write, readBack] = listCommands(app).slice(-3);
  expect(write.timeMs - read.timeMs).toBeGreaterThanOrEqual(1000);
  expect(readBack.register).toBe(REQUEST_REGISTERS.settings);
  expect(app.getSentValues()).toEqual([['powerOffV', 2.4]]);
});

test('a capacity typed again with the same value is not written', async () => {
  const app = await openSettingsEditor();

  await app.editSetting('Current', 'Battery capacity', '280,0');
  await app.enterText('Charge current limit', '45');
  await app.saveAndConfirm();

  expect(app.getSentValues()).toEqual([['maxChargeCurrentA', 45]]);
});

test('a capacity change warns first', async () => {
  const app = await openSettingsEditor();

  await app.editSetting('Current', 'Battery capacity', '300');
  await app.press('Save');

  expect(screen.getByText(/can reset the cycle count/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write to BMS' })).toBeDisabled();
});

test('3,45 is written as 3.450 V', async () => {
  const app = await openSettingsEditor();

  await app.editSetting('Balance', 'Balance start', '3,45');
  await app.saveAndConfirm();

  expect(listRawValues(app)).toEqual([3450]);
  expect(getInputText('Balance start')).toBe('3.450');
});

test('the confirmation identifies one of two packs with the same name', async () => {
  const twin = { bleId: 'C8:47:80:1A:32:09', serialNumber: '40729492167' };
  const app = await openSettingsEditor({
    seed: {
      devices: [
        { name: 'House', readOnly: false, chemistry: 'lifepo4' },
        { name: 'House', ...twin },
      ],
    },
    prepare: ({ environment }) =>
      environment.addBms({ ...BMS_PRESETS.JK02_32S, ...twin }),
  });

  await app.enterText('Power-off voltage', '2.4');
  await app.press('Save');

  expect(screen.getByText('Write 1 change to House (2166)?')).toBeOnTheScreen();
  expect(screen.getByText(/serial ending 2166/)).toBeOnTheScreen();
});
