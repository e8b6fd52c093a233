import { screen } from '@testing-library/react-native';
import DashboardScreen from '../../src/screens/Dashboard/DashboardScreen';
import { MINUTE_MS } from '../../src/utils/timing';
import { renderConnectedApp } from '../support/renderApp';
import { trackRenders } from '../support/renderTracker';

const setForeground = (app, isForeground) =>
  app.perform(() => app.platformAdapters.appState.setForeground(isForeground));

test('neither frames nor time render the Dashboard in the background', async () => {
  const app = await renderConnectedApp();
  await setForeground(app, false);
  const countNewRenders = trackRenders(() =>
    screen.UNSAFE_getByType(DashboardScreen),
  );

  await app.advanceTime(MINUTE_MS);

  expect(countNewRenders()).toBe(0);
});

test('the Dashboard shows the newest values on return to the foreground', async () => {
  const app = await renderConnectedApp();
  await setForeground(app, false);
  app.faults.overrideReading({ cycles: 777 });
  await app.advanceTime(1000);

  await setForeground(app, true);

  expect(screen.getByLabelText('Cycles, 777')).toBeOnTheScreen();
});
