import { object, string } from 'yup';
import { MAX_DEVICE_NAME_LENGTH } from './devices';

/** Error messages are translation keys. */
export const DEVICE_NAME_SCHEMA = object({
  name: string()
    .trim()
    .required('devices.name.required')
    .max(MAX_DEVICE_NAME_LENGTH, 'devices.name.tooLong'),
});
