import { readFileSync } from 'fs';
import path from 'path';
import { LANGUAGE_NAMES } from '../../src/config/languages';
import {
  getBaseKeys,
  getPlaceholders,
  hasPluralSuffix,
  loadTexts,
  removePluralSuffix,
} from './catalog';

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');
const ENGLISH_TEXTS = loadTexts('en');
const MIN_SENTENCE_WORD_COUNT = 3;

/** A plural form that English lacks is compared with the English `other` form. */
const getEnglishText = key =>
  ENGLISH_TEXTS.get(key) ??
  ENGLISH_TEXTS.get(`${removePluralSuffix(key)}_other`) ??
  '';

const countWords = text =>
  text.replace(/{{.*?}}/g, '').match(/\p{L}+/gu)?.length ?? 0;

const findKeys = (texts, isMatch) =>
  [...texts].filter(([key, text]) => isMatch(text, key)).map(([key]) => key);

describe.each(LANGUAGES)('%s', language => {
  const texts = loadTexts(language);

  test('has each English key, in exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = new Set(
      [...ENGLISH_TEXTS.keys()].flatMap(key =>
        hasPluralSuffix(key)
          ? pluralCategories.map(form => `${removePluralSuffix(key)}_${form}`)
          : key,
      ),
    );

    expect({
      missingKeys: [...expectedKeys].filter(key => !texts.has(key)),
      extraKeys: [...texts.keys()].filter(key => !expectedKeys.has(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  test('has no empty text and no space around a text', () => {
    expect(findKeys(texts, text => !/^\S(.*\S)?$/s.test(text))).toEqual([]);
  });

  test('has a Bluetooth permission text for iOS in the terms of the app', () => {
    const permissionText = readFileSync(
      path.join(
        __dirname,
        `../../ios/Cellvane/${language}.lproj/InfoPlist.strings`,
      ),
      'utf8',
    );

    expect(permissionText).toContain(
      texts.get('advanced.battery').toLowerCase(),
    );
  });
});

describe.each(TRANSLATED_LANGUAGES)('the translation into %s', language => {
  const texts = loadTexts(language);

  test('has the placeholders of each English text', () => {
    const hasMismatch = (text, key) =>
      getPlaceholders(text).join() !==
      getPlaceholders(getEnglishText(key)).join();

    expect(findKeys(texts, hasMismatch)).toEqual([]);
  });

  test('has no copy of an English sentence', () => {
    const isCopy = (text, key) =>
      text === getEnglishText(key) &&
      countWords(text) >= MIN_SENTENCE_WORD_COUNT;

    expect(findKeys(texts, isCopy)).toEqual([]);
  });

  test('translates each setting label differently, since messages refer to them', () => {
    const labels = getBaseKeys(texts)
      .filter(key => /^settings\.items\.\w+\.label$/.test(key))
      .map(key => texts.get(key));

    expect(labels).toEqual([...new Set(labels)]);
  });
});

test('French has a no-break space before : ; ? ! and inside « »', () => {
  const hasWrongSpacing = text => /[^\u00A0][:;?!»]|«[^\u00A0]/.test(text);

  expect(findKeys(loadTexts('fr'), hasWrongSpacing)).toEqual([]);
});
