import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PlatformContext } from './src/hooks/usePlatform';
import AppShell from './src/navigation/AppShell';
import { createServices } from './src/services/createServices';
import { createStore } from './src/store/createStore';

/** @param {{platformAdapters: import('./src/types/platform').PlatformAdapters}} props */
export default function App({ platformAdapters }) {
  const createAppStore = () => createStore(createServices(platformAdapters));
  const [store, setStore] = useState(createAppStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platformAdapters}>
          <StoreProvider store={store}>
            <AppShell onRestart={() => setStore(createAppStore())} />
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
