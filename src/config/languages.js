/** Each language under its own name, as a language picker shows it. */
export const LANGUAGE_NAMES = {
  en: 'English',
  pl: 'Polski',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

export const FALLBACK_LANGUAGE = 'en';

/**
 * Returns the language of the texts and the locale of numbers and dates.
 * The phone's region applies when the phone uses the same language.
 */
export function resolveLanguage(preferredLanguage, phoneLocale) {
  const [phoneLanguage] = phoneLocale.split('-');
  const language =
    [preferredLanguage, phoneLanguage].find(code => code in LANGUAGE_NAMES) ??
    FALLBACK_LANGUAGE;
  return {
    language,
    locale: language === phoneLanguage ? phoneLocale : language,
  };
}
