import { StyleSheet, View } from 'react-native';
import AppearanceProvider from '../components/layout/AppearanceProvider';
import RenderErrorBoundary from '../components/layout/RenderErrorBoundary';
import StartupFailure from '../components/layout/StartupFailure';
import ToastHost from '../components/layout/ToastHost';
import { PALETTES } from '../config/theme/palettes';
import usePreferences from '../hooks/usePreferences';
import useStartup from '../hooks/useStartup';
import StackNavigator from './StackNavigator';

/** Starts the services. The launch screen's colour stays until the first screen can appear in the user's theme. */
export default function AppShell() {
  const { isReady, errorCode, retryStartup } = useStartup();
  const { preferences } = usePreferences();

  if (!isReady && errorCode === null) {
    return <View style={styles.launchScreen} />;
  }
  return (
    <AppearanceProvider preferences={preferences}>
      <RenderErrorBoundary>
        {isReady ? (
          <StackNavigator />
        ) : (
          <StartupFailure errorCode={errorCode} onRetry={retryStartup} />
        )}
        <ToastHost />
      </RenderErrorBoundary>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  launchScreen: { flex: 1, backgroundColor: PALETTES.light.colors.hero },
});
