import RowGroup from '../common/RowGroup';
import ProtectionDiagram from './ProtectionDiagram';
import SettingField from './SettingField';

const GROUPS_WITH_DIAGRAM = ['voltage', 'balance'];

/** The fields of one group. `form` is the result of `useSettingsForm`. */
export default function SettingsGroup({
  group,
  definitions,
  settings,
  form,
  verifiedKeys,
  isEditing,
}) {
  const newValues = Object.fromEntries(
    form.changes.map(({ key, newValue }) => [key, newValue]),
  );

  return (
    <>
      {GROUPS_WITH_DIAGRAM.includes(group) && (
        <ProtectionDiagram
          protocol={settings.protocol}
          values={{ ...settings.values, ...newValues }}
        />
      )}
      <RowGroup>
        {definitions
          .filter(definition => definition.group === group)
          .map(definition => (
            <SettingField
              key={definition.key}
              control={form.control}
              definition={definition}
              settings={settings}
              isEditing={isEditing}
              isChanged={definition.key in newValues}
              isVerified={verifiedKeys.includes(definition.key)}
            />
          ))}
      </RowGroup>
    </>
  );
}
