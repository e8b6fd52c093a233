import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { evaluateEdits } from '../battery/settingInput';
import { createEditsSchema } from '../config/settingsSchemas';
import { getSettingDefinitions } from '../protocol/jk/settingsTable';
import useFormatter from './useFormatter';
import useSettingTexts from './useSettingTexts';

const createEmptyEdits = protocol =>
  Object.fromEntries(
    getSettingDefinitions(protocol).map(({ key }) => [key, null]),
  );

/**
 * The editor's form. It holds only what the user typed, so an untouched field
 * always shows the BMS's value and is never written.
 */
export default function useSettingsForm(settings) {
  const { tempUnit } = useFormatter();
  const { describeIssue } = useSettingTexts(settings.protocol);
  const schema = useMemo(
    () => createEditsSchema({ settings, tempUnit, describeIssue }),
    [describeIssue, settings, tempUnit],
  );
  const { control, reset, trigger } = useForm({
    defaultValues: createEmptyEdits(settings.protocol),
    resolver: yupResolver(schema),
  });
  const edits = useWatch({ control });

  // All fields are validated again, because an edit or a new read can change another field's error.
  useEffect(() => {
    trigger();
  }, [edits, schema, trigger]);

  return {
    control,
    ...evaluateEdits(settings, edits, tempUnit),
    discardEdits: () => reset(),
  };
}
