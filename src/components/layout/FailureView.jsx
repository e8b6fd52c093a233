import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme/dimensions';
import StateMessage from '../common/StateMessage';

/** An error state that fills the window, for failures that leave no screen to show. Props go to StateMessage. */
export default function FailureView(messageProps) {
  const { colors, dark } = useTheme();
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage isError {...messageProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg },
});
