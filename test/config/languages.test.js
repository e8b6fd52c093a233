import { resolveLanguage } from '../../src/config/languages';

test("without a choice, the phone's language and region apply", () => {
  expect(resolveLanguage(null, 'fr-CA')).toEqual({
    language: 'fr',
    locale: 'fr-CA',
  });
});

test('an unsupported phone language falls back to English', () => {
  expect(resolveLanguage(null, 'de-DE').language).toBe('en');
});

test('a chosen language also decides the number format', () => {
  expect(resolveLanguage('pl', 'en-US')).toEqual({
    language: 'pl',
    locale: 'pl',
  });
});

test("a stored language that the app lacks gives way to the phone's", () => {
  expect(resolveLanguage('de', 'it-IT').language).toBe('it');
});
