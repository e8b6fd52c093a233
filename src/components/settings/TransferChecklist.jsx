import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useSettingTexts from '../../hooks/useSettingTexts';
import CheckboxRow from '../common/CheckboxRow';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';

/** The differing values of a restore or copy, each with its conflict if it has one. */
export default function TransferChecklist({
  protocol,
  changes,
  issues,
  excludedKeys,
  onToggle,
}) {
  const { describeChange, describeIssue, getSettingLabel } =
    useSettingTexts(protocol);

  return (
    <RowGroup>
      {changes.map(change => {
        const issue = issues.find(({ key }) => key === change.key);
        return (
          <View key={change.key}>
            <CheckboxRow
              label={getSettingLabel(change.key)}
              description={describeChange(change)}
              isChecked={!excludedKeys.includes(change.key)}
              onChange={isIncluded => onToggle(change.key, isIncluded)}
            />
            {issue && (
              <ThemedText
                role="alert"
                variant="label"
                color="error"
                style={styles.issue}
              >
                {describeIssue(issue)}
              </ThemedText>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ issue: { marginBottom: SPACING.md } });
