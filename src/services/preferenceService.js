import { createNanoEvents } from 'nanoevents';
import { DEFAULT_PREFERENCES } from '../config/preferences';

const STORAGE_KEY = 'preferences';

/** Holds the Preferences and emits `changed` with them after each load or update. */
export function createPreferenceService({ preferenceStorage }) {
  const emitter = createNanoEvents();
  let preferences = DEFAULT_PREFERENCES;

  function publishPreferences(newPreferences) {
    preferences = newPreferences;
    emitter.emit('changed', preferences);
  }

  return {
    on: (eventName, listener) => emitter.on(eventName, listener),

    getPreferences: () => preferences,

    /** Unreadable preferences do not keep the app from starting: the defaults delete and write nothing. */
    async loadPreferences() {
      const storedPreferences = await preferenceStorage
        .getItem(STORAGE_KEY)
        .then(JSON.parse)
        .catch(() => null);
      publishPreferences({ ...DEFAULT_PREFERENCES, ...storedPreferences });
    },

    /** Applies `changes` at once, and takes them back if they cannot be stored. */
    async updatePreferences(changes) {
      const previousPreferences = preferences;
      publishPreferences({ ...preferences, ...changes });
      try {
        await preferenceStorage.setItem(
          STORAGE_KEY,
          JSON.stringify(preferences),
        );
      } catch (error) {
        publishPreferences(previousPreferences);
        throw error;
      }
    },
  };
}
