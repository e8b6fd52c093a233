import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../../support/renderApp';

const COLD_ALARM = {
  alarms: ['chargeUndertemperature'],
  tempsC: [0, -5],
  mosTempC: 10,
};

let app;

beforeEach(async () => {
  app = await renderConnectedApp({
    seed: { preferences: { tempUnit: 'F' } },
    prepare: ({ faults, environment }, { deviceService }) => {
      faults.overrideReading(COLD_ALARM);
      environment
        .getPeripheral(deviceService.getDevices()[0].bleId)
        .setSettings({ chargeUndertemperatureRecoveryC: 5 });
    },
  });
});

test('an alarm gives its reading and its recovery setting in °F', async () => {
  await app.openTab('Advanced');

  expect(screen.getByText(/Sensor 2 reads 23.0.°F/)).toBeOnTheScreen();
  expect(screen.getByText(/resumes above 41.0.°F/)).toBeOnTheScreen();
});

test('Advanced shows no temperature in °C', async () => {
  await app.openTab('Advanced');

  expect(screen.getByText(/^50.0.°F$/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/°C/)).toEqual([]);
});

test('an event gives its reading in °F', async () => {
  await app.openFromMore(/^Events/);

  expect(screen.getByText(/23.0.°F/)).toBeOnTheScreen();
});
