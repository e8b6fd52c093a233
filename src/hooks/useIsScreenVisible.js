import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import usePlatform from './usePlatform';

/** Whether the screen is focused and the app is in the foreground. Frames also arrive in the background. */
export default function useIsScreenVisible() {
  const { appState } = usePlatform();
  const isForeground = useSyncExternalStore(
    appState.subscribe,
    appState.isForeground,
  );
  return useIsFocused() && isForeground;
}
