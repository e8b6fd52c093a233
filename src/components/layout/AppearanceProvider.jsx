import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createFormatter } from '../../config/formatter';
import { resolveLanguage } from '../../config/languages';
import { resolveTheme } from '../../config/theme/themes';
import { FormatterContext } from '../../hooks/useFormatter';
import usePlatform from '../../hooks/usePlatform';
import { createI18n } from '../../locales/createI18n';

/** Provides the theme, the translations and the formatter that `preferences` select. */
export default function AppearanceProvider({ preferences, children }) {
  const { getLocale, setColorScheme } = usePlatform();
  const theme = resolveTheme(preferences.theme, useColorScheme());
  const { language, locale } = resolveLanguage(
    preferences.language,
    getLocale(),
  );
  const { tempUnit } = preferences;
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter({ locale, tempUnit, t: i18n.t }),
    [i18n, locale, tempUnit],
  );

  const themeColorScheme = theme.dark ? 'dark' : 'light';
  const forcedColorScheme =
    preferences.theme === 'system' ? null : themeColorScheme;
  useEffect(() => {
    setColorScheme(forcedColorScheme);
  }, [forcedColorScheme, setColorScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}
