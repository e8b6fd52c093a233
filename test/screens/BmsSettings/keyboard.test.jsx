import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard } from 'react-native';
import { openSettingsEditor } from '../../support/settingsApp';

const PORTRAIT_WINDOW = Dimensions.get('window');
const KEYBOARD_EVENT = {
  endCoordinates: { screenX: 0, screenY: 180, width: 844, height: 210 },
};

const querySaveButton = () => screen.queryByRole('button', { name: 'Save' });
const emitKeyboardEvent = name =>
  act(async () => DeviceEventEmitter.emit(name, KEYBOARD_EVENT));
const setWindow = window => act(async () => Dimensions.set({ window }));

afterEach(() => setWindow(PORTRAIT_WINDOW));

test('a temperature that can be negative gets an iOS keyboard with a minus key', async () => {
  const app = await openSettingsEditor();

  await app.openTab('Temperature');

  expect(screen.getByLabelText('Too cold to charge')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('in portrait Save stays while the keyboard is open', async () => {
  await openSettingsEditor();

  await emitKeyboardEvent('keyboardDidShow');

  expect(querySaveButton()).toBeOnTheScreen();
});

test('in landscape the field takes the room of Save until the keyboard closes', async () => {
  await openSettingsEditor();
  await setWindow({ ...PORTRAIT_WINDOW, width: 844, height: 390 });

  await emitKeyboardEvent('keyboardDidShow');
  expect(querySaveButton()).toBeNull();

  await emitKeyboardEvent('keyboardDidHide');
  expect(querySaveButton()).toBeOnTheScreen();
});

test('the iOS swipe back with unsaved edits closes the keyboard and asks', async () => {
  const app = await openSettingsEditor();
  await app.enterText('Power-off voltage', '2.4');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(async () =>
    fireEvent(screen.getByText('BMS settings'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    }),
  );

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.getByText('Discard your edits?')).toBeOnTheScreen();
});
