import Random from 'embedded:crypt/random';
import { GAPClient, GATTClient } from 'embedded:io/bluetoothle/central';
import { GATTServer } from 'embedded:io/bluetoothle/peripheral';
import Digital from 'embedded:io/digital';
import Serial from 'embedded:io/serial';
import flashStorage from 'embedded:storage/flash';
import keyValue from 'embedded:storage/key-value';
import config from 'mc/config';
import Modules from 'modules';
import Time from 'time';
import Timer from 'timer';
import { createLogger } from '../src/logger/createLogger';
import { createBleCentral } from './adapters/bleCentral';
import { startBlePeripheral } from './adapters/blePeripheral';
import { watchButton } from './adapters/button';
import { mountCard } from './adapters/card';
import { createClock } from './adapters/clock';
import { openFlash } from './adapters/flash';
import { openKeyValueStorage } from './adapters/keyValueStorage';
import { openSerialPort } from './adapters/serialPort';

const clock = createClock({ Time, Timer });

startBlePeripheral({ GATTServer, clock }, () => {
  const logger = createLogger({
    clock,
    flash: openFlash(flashStorage),
    keyValueStorage: openKeyValueStorage(keyValue),
    card: mountCard(Modules),
    bleCentral: createBleCentral({ GAPClient, GATTClient, clock }),
    openSerialPort: onBytes =>
      openSerialPort({ Serial, clock, uart: config.uart }, onBytes),
    getRandomUint32: () => new Uint32Array(new Random({}).read(4))[0],
  });
  watchButton({ Digital, pin: config.buttonPin }, logger.openSetupWindow);
  return logger;
});
