import { array, string } from 'yup';
import { MIN_BANK_PACK_COUNT } from './banks';
import { DEVICE_NAME_SCHEMA } from './deviceFormSchema';

/** A bank's name follows the rules of a device's. Error messages are translation keys. */
export const BANK_FORM_SCHEMA = DEVICE_NAME_SCHEMA.shape({
  deviceIds: array(string())
    .required()
    .min(MIN_BANK_PACK_COUNT, 'banks.editor.tooFewPacks'),
});
