import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE } from '../config/languages';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';
import pl from './pl';

/** English is the source. The other languages are machine-translated. */
const RESOURCES = {
  en: { translation: en },
  pl: { translation: pl },
  es: { translation: es },
  fr: { translation: fr },
  it: { translation: it },
};

/** Creates an i18next instance that can translate at once. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // React Native renders strings as text, and a device name can hold any character.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
