import { AppState } from 'react-native';

// iOS reports `inactive` under a system prompt or Control Center, while the app still runs.
const isForegroundState = state => state !== 'background';

/** @type {import('../types/platform').AppState} */
export const appState = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
