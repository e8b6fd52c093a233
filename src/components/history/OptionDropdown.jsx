import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MAX_FONT_SCALE = 1.4;
// Half a row shows that the list scrolls.
const MAX_LIST_HEIGHT = 8.6 * MIN_TOUCH_SIZE;
const MIN_WIDTH = 138;
const SELECTED_TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE };

/** A single choice among `options`, each `{ value, label, icon }`. `name` tells screen readers what is chosen. */
export default function OptionDropdown({ name, options, value, onChange }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const selectedOption = options.find(option => option.value === value);

  const renderOption = (option, isSelected) => (
    <View style={styles.option}>
      <ThemedText
        variant={isSelected ? 'bodyStrong' : 'body'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.optionLabel}
      >
        {option.label}
      </ThemedText>
      {isSelected && <ThemedIcon name="check" color="primary" size={18} />}
    </View>
  );

  return (
    <Dropdown
      accessibilityLabel={`${name}, ${selectedOption.label}`}
      data={options}
      labelField="label"
      valueField="value"
      value={value}
      placeholder={selectedOption.label}
      onChange={onChange}
      flatListProps={{ role: 'radiogroup', accessibilityLabel: name }}
      maxHeight={MAX_LIST_HEIGHT}
      activeColor={colors.surfaceVariant}
      style={[
        styles.field,
        { minWidth: MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
      ]}
      containerStyle={styles.list}
      placeholderStyle={styles.selectedText}
      selectedTextStyle={styles.selectedText}
      selectedTextProps={SELECTED_TEXT_PROPS}
      renderItem={renderOption}
      renderLeftIcon={() => (
        <ThemedIcon
          name={selectedOption.icon}
          size={18}
          style={styles.leftIcon}
        />
      )}
      renderRightIcon={isOpen => (
        <ThemedIcon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          style={styles.rightIcon}
        />
      )}
    />
  );
}

const createStyles = ({ colors, radii, textStyles }) =>
  StyleSheet.create({
    field: {
      flexGrow: 1,
      flexShrink: 1,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    // Only the icons and the text receive touches, so they carry the field's padding.
    selectedText: {
      ...textStyles.bodyStrong,
      // Replaces the library's `flex: 1`, under which a phone breaks a long word instead of widening the field.
      flex: 0,
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 'auto',
      fontSize: textStyles.bodyStrong.fontSize - 1,
      paddingVertical: (MIN_TOUCH_SIZE - textStyles.bodyStrong.lineHeight) / 2,
      color: colors.onSurface,
    },
    leftIcon: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
    rightIcon: { paddingRight: SPACING.sm },
    list: {
      overflow: 'hidden',
      marginBottom: SPACING.xxl,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
    },
    optionLabel: { flex: 1 },
  });
