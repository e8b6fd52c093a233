import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useContentStyle from '../../hooks/useContentStyle';

/** Holds a function that takes the View of the focused field, or null when it loses the focus. */
export const FocusedFieldContext = createContext(null);

/**
 * Keeps the focused field visible when the keyboard opens or an error appears below the field.
 * The platforms scroll only the text input into view, not its label or its error.
 */
export default function FieldScrollView({ children }) {
  const contentStyle = useContentStyle();
  const scrollView = useRef(null);
  const contentView = useRef(null);
  const focusedField = useRef(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  const revealFocusedField = useCallback(() => {
    focusedField.current?.measureLayout(
      contentView.current,
      (left, top, width, height) => {
        const minOffset = top + height - viewportHeight.current;
        scrollView.current?.scrollTo({
          y: Math.max(minOffset, Math.min(scrollOffset.current, top)),
          animated: false,
        });
      },
    );
  }, []);

  const setFocusedField = useCallback(
    field => {
      focusedField.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View
        ref={contentView}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
