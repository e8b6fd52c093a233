export const LOGGER_SERVICE_UUID = 'c311fa00-7b5e-4d2a-9c41-6e0d8a53b9f2';

/** The app writes request packets here. */
export const LOGGER_REQUEST_CHARACTERISTIC = {
  serviceUuid: LOGGER_SERVICE_UUID,
  characteristicUuid: 'c311fa01-7b5e-4d2a-9c41-6e0d8a53b9f2',
};

/** The logger notifies response packets here. */
export const LOGGER_RESPONSE_CHARACTERISTIC = {
  serviceUuid: LOGGER_SERVICE_UUID,
  characteristicUuid: 'c311fa02-7b5e-4d2a-9c41-6e0d8a53b9f2',
};
