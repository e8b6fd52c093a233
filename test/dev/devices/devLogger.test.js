import {
  addPreviewLogger,
  LOGGER_DEVICE,
} from '../../../dev/devices/devLogger';
import { seedStorage } from '../../../dev/seedStorage';
import { HOUR_MS } from '../../../src/utils/timing';
import { createTestPhone } from '../../support/testPhone';

test('the preview’s logger is recording and holds 2,000 records whenever it is first opened', async () => {
  const { clock, environment, platformAdapters } = await createTestPhone();
  addPreviewLogger(environment, { clock });
  const services = await seedStorage(platformAdapters, {
    devices: [LOGGER_DEVICE],
  });
  services.start();
  const [{ id }] = services.deviceService.getDevices();
  await clock.advanceTime(HOUR_MS);

  services.loggerService.watchLogger(id);
  await clock.advanceTime(1000);

  expect(services.loggerService.getState(id)).toMatchObject({
    pendingCount: 2000,
    status: { bmsState: 'connected' },
  });
});
