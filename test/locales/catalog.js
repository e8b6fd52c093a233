import { createI18n } from '../../src/locales/createI18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const flattenTexts = (group, prefix = '') =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );

/** Returns the texts that the app loads for `language`, by dotted key with its plural suffix. */
export const loadTexts = language =>
  new Map(
    flattenTexts(
      createI18n(language).getResourceBundle(language, 'translation'),
    ),
  );

export const hasPluralSuffix = key => PLURAL_SUFFIX_PATTERN.test(key);

export const removePluralSuffix = key => key.replace(PLURAL_SUFFIX_PATTERN, '');

/** Returns the keys of `texts` as callers of `t` write them: without plural suffixes. */
export const getBaseKeys = texts => [
  ...new Set([...texts.keys()].map(removePluralSuffix)),
];

export const getPlaceholders = text =>
  [...new Set(text.match(/(?<={{).*?(?=}})/g))].sort();
