import { screen } from '@testing-library/react-native';
import {
  CONNECTION_DURATION_MS,
  renderApp,
  renderConnectedApp,
} from '../support/renderApp';

const overrideVoltage = ({ faults }) =>
  faults.overrideReading({ packV: 53.25 });

async function choosePolish(app) {
  await app.openFromMore(/^App settings/);
  await app.press(/^Language/);
  await app.press('Polski', 'radio');
}

test.each([
  ['pl-PL', 'Brak zapisanych urządzeń'],
  ['es-MX', 'No hay dispositivos guardados'],
  ['fr-CA', 'Aucun appareil enregistré'],
  ['it-IT', 'Nessun dispositivo salvato'],
  ['de-DE', 'No saved devices'],
])('the first launch on a %s phone says "%s"', async (locale, expectedText) => {
  await renderApp({ locale });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a chosen language applies at once, on the same screen', async () => {
  const app = await renderConnectedApp();

  await choosePolish(app);

  expect(
    screen.getByRole('heading', { name: 'Ustawienia aplikacji' }),
  ).toBeOnTheScreen();
});

test('a chosen language reaches the texts and numbers of a screen that was open before', async () => {
  const app = await renderConnectedApp({ prepare: overrideVoltage });

  await choosePolish(app);
  await app.press('Wstecz');
  await app.openTab('Pulpit');

  expect(screen.getByLabelText('Napięcie, 53,25 V')).toBeOnTheScreen();
});

test('a chosen language persists across a restart', async () => {
  const app = await renderConnectedApp({ prepare: overrideVoltage });

  await choosePolish(app);
  await app.relaunch();
  await app.advanceTime(CONNECTION_DURATION_MS);

  expect(screen.getByLabelText('Napięcie, 53,25 V')).toBeOnTheScreen();
});

test('"Same as the phone" returns to the language of the phone', async () => {
  const app = await renderConnectedApp();
  await choosePolish(app);

  await app.press(/^Język/);
  await app.press('Jak w telefonie', 'radio');

  expect(
    screen.getByRole('heading', { name: 'App settings' }),
  ).toBeOnTheScreen();
});

test('a Polish screen uses the plural form of its count', async () => {
  await renderConnectedApp({ locale: 'pl-PL' });

  expect(screen.getByText('16 ogniw')).toBeOnTheScreen();
});
