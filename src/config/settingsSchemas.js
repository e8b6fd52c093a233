import { object, string, ValidationError } from 'yup';
import { evaluateEdits } from '../battery/settingInput';

export const MAX_BACKUP_NAME_LENGTH = 40;

export const BACKUP_FORM_SCHEMA = object({
  name: string()
    .trim()
    .required('settings.backups.nameRequired')
    .max(MAX_BACKUP_NAME_LENGTH, 'settings.backups.nameTooLong'),
});

/**
 * Creates the schema of SettingEdits. It is one test of the whole form, because a value's
 * validity depends on other fields. `describeIssue` turns a SettingIssue into its message.
 */
export function createEditsSchema({ settings, tempUnit, describeIssue }) {
  return object().test('writePlan', (edits, { createError }) => {
    const errors = evaluateEdits(settings, edits, tempUnit).issues.map(issue =>
      createError({ path: issue.key, message: describeIssue(issue) }),
    );
    return errors.length === 0 || new ValidationError(errors);
  });
}
