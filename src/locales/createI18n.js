import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE } from '../config/languages';

/**
 * Each `require` runs on first use, so the launch evaluates no unused language.
 * English is the source. The other languages are machine-translated.
 */
const TEXT_LOADERS = {
  en: () => require('./en').default,
  pl: () => require('./pl').default,
  es: () => require('./es').default,
  fr: () => require('./fr').default,
  it: () => require('./it').default,
};

/** Creates an i18next instance that can translate into `language` at once. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      [FALLBACK_LANGUAGE]: { translation: TEXT_LOADERS[FALLBACK_LANGUAGE]() },
      [language]: { translation: TEXT_LOADERS[language]() },
    },
    initAsync: false,
    // React Native renders strings as text, and a device name can hold any character.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
