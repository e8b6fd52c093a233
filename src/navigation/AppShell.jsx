import { StyleSheet, View } from 'react-native';
import AppearanceProvider from '../components/layout/AppearanceProvider';
import CorruptionOverlay from '../components/layout/CorruptionOverlay';
import RenderErrorBoundary from '../components/layout/RenderErrorBoundary';
import StartupFailure from '../components/layout/StartupFailure';
import ToastHost from '../components/layout/ToastHost';
import { PALETTES } from '../config/theme/palettes';
import usePreferences from '../hooks/usePreferences';
import useStartup from '../hooks/useStartup';
import StackNavigator from './StackNavigator';

/**
 * Starts the services. The launch screen's colour stays until the first screen can appear in the user's theme.
 * `onRestart` must replace the services and the store.
 */
export default function AppShell({ onRestart }) {
  const { isReady, errorCode, ...startup } = useStartup(onRestart);
  const { preferences } = usePreferences();

  if (!isReady && errorCode === null) {
    return <View style={styles.launchScreen} />;
  }
  return (
    <AppearanceProvider preferences={preferences}>
      <RenderErrorBoundary>
        {isReady ? (
          <CorruptionOverlay
            isVisible={startup.corruptionNotice === 'visible'}
            onDismiss={startup.dismissCorruptionNotice}
            onReplace={startup.replaceDatabase}
          >
            <StackNavigator />
          </CorruptionOverlay>
        ) : (
          <StartupFailure
            errorCode={errorCode}
            onRetry={startup.retryStartup}
            onReplace={startup.replaceDatabase}
          />
        )}
        <ToastHost />
      </RenderErrorBoundary>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  launchScreen: { flex: 1, backgroundColor: PALETTES.light.colors.hero },
});
