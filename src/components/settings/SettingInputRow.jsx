import { useContext, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../config/theme/dimensions';
import useThemedStyles from '../../hooks/useThemedStyles';
import ThemedText from '../common/ThemedText';
import { FocusedFieldContext } from './FieldScrollView';

const INPUT_WIDTH = 116;
const MIN_LABEL_WIDTH = 120;
const MAX_FONT_SCALE = 1.6;
const MAX_TEXT_LENGTH = 16;
/** The decimal pad of iOS has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** A numeric setting. With large text the input moves below its label. */
export default function SettingInputRow({
  label,
  description,
  text,
  unit,
  error,
  isChanged,
  isSigned,
  onChangeText,
}) {
  const { colors, dark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const setFocusedField = useContext(FocusedFieldContext);
  const container = useRef(null);
  const inputWidth = INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View ref={container} collapsable={false} style={styles.container}>
      <View style={styles.row}>
        <View
          style={[styles.texts, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          <ThemedText>{label}</ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {description}
          </ThemedText>
        </View>
        {/* Without this View, Yoga stretches Paper's input frame to the height of the row. */}
        <View style={{ width: inputWidth }}>
          <TextInput
            mode="outlined"
            dense
            aria-label={label}
            accessibilityHint={description}
            value={text}
            error={Boolean(error)}
            keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            keyboardAppearance={dark ? 'dark' : 'light'}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            outlineColor={isChanged ? colors.primary : colors.outlineVariant}
            outlineStyle={isChanged && styles.changedOutline}
            right={
              unit ? (
                <TextInput.Affix text={unit} textStyle={styles.unit} />
              ) : undefined
            }
            style={styles.input}
            contentStyle={styles.inputText}
            onChangeText={onChangeText}
            onFocus={() => setFocusedField(container.current)}
            onBlur={() => setFocusedField(null)}
          />
        </View>
      </View>
      {error ? (
        <ThemedText role="alert" variant="label" color="error">
          {error}
        </ThemedText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, fontFamilies }) =>
  StyleSheet.create({
    container: { gap: SPACING.xs, paddingVertical: SPACING.md },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.md,
      rowGap: SPACING.sm,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
    input: {
      height: MIN_TOUCH_SIZE,
      textAlign: 'right',
      backgroundColor: colors.background,
    },
    inputText: {
      minWidth: 0,
      paddingLeft: SPACING.xs,
      fontFamily: fontFamilies.Bold,
      fontVariant: ['tabular-nums'],
    },
    changedOutline: { borderWidth: 2 },
    unit: { fontSize: 12, color: colors.onSurfaceVariant },
  });
