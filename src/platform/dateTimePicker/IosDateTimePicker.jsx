import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_CALENDAR_WINDOW_HEIGHT = 560;

/**
 * A bottom sheet with the system picker: a calendar, or wheels in a low window.
 *
 * @param {import('../../types/platform').DateTimePickerProps} props
 */
export default function IosDateTimePicker({
  value,
  maximumValue,
  locale,
  isDark,
  labels,
  onConfirm,
  onDismiss,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.overlay, { backgroundColor: colors.backdrop }]}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.actions}>
            <Button contentStyle={styles.button} onPress={onDismiss}>
              {labels.cancel}
            </Button>
            <Button
              contentStyle={styles.button}
              onPress={() => onConfirm(Math.min(selectedValue, maximumValue))}
            >
              {labels.confirm}
            </Button>
          </View>
          <NativeDateTimePicker
            mode="datetime"
            display={height < MIN_CALENDAR_WINDOW_HEIGHT ? 'spinner' : 'inline'}
            value={new Date(selectedValue)}
            maximumDate={new Date(maximumValue)}
            locale={locale}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            style={styles.picker}
            onValueChange={(event, date) => setSelectedValue(date.getTime())}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 8,
  },
  button: { minHeight: 48 },
  picker: { alignSelf: 'center' },
});
