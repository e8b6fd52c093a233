import { screen } from '@testing-library/react-native';
import { getInputText, openSettingsEditor } from '../support/settingsApp';

test.each([
  ['a typical pack', {}],
  [
    'a pack with recovery 3.448 V and balance start 3.450 V',
    { cellOvervoltageRecoveryV: 3.448, balanceStartV: 3.45 },
  ],
])(
  'balance start 3.40 V is written and read back on %s',
  async (description, storedValues) => {
    const app = await openSettingsEditor({ storedValues });

    await app.editSetting('Balance', 'Balance start', '3.40');
    await app.saveAndConfirm();

    expect(app.getSentValues()).toEqual([['balanceStartV', 3.4]]);
    expect(getInputText('Balance start')).toBe('3.400');
    expect(screen.getByText('Setting saved')).toBeOnTheScreen();
    expect(app.outputs.hapticCount).toBe(1);
  },
);
