import {
  getBaseKeys,
  getPlaceholders,
  hasPluralSuffix,
  loadTexts,
  removePluralSuffix,
} from './catalog';
import { scanSources } from './scanSources';

const TEXTS = loadTexts('en');
const KEYS = getBaseKeys(TEXTS);
const FEATURE_NAMES = new Set(KEYS.map(key => key.split('.')[0]));
const { strings, propertyNames, templates, calls } = scanSources();

const hasFeaturePrefix = text =>
  /^\w+\.[\w.]*$/.test(text) && FEATURE_NAMES.has(text.split('.')[0]);

/** The source can name a notice, whose texts are `<key>.title` and `<key>.message`. */
const expandNoticeKey = key =>
  KEYS.includes(`${key}.title`) ? [`${key}.title`, `${key}.message`] : key;

const LITERAL_KEYS = [...strings]
  .filter(hasFeaturePrefix)
  .flatMap(expandNoticeKey);

/** Each expression of a template stands for one segment of a key. */
const KEY_PATTERNS = templates
  .filter(([prefix]) => hasFeaturePrefix(prefix))
  .map(parts => new RegExp(`^${parts.join('(\\w+)').replaceAll('.', '\\.')}$`));

const isNamedInSource = segment =>
  strings.has(segment) || propertyNames.has(segment);

const isBuiltByTemplate = key =>
  KEY_PATTERNS.some(pattern =>
    pattern.exec(key)?.slice(1).every(isNamedInSource),
  );

const getRequiredOptionNames = baseKey =>
  [...TEXTS]
    .filter(([key]) => removePluralSuffix(key) === baseKey)
    .flatMap(([key, text]) => [
      ...getPlaceholders(text),
      ...(hasPluralSuffix(key) ? ['count'] : []),
    ]);

test('each literal key in the source has a text', () => {
  const keys = [...LITERAL_KEYS, ...calls.map(({ key }) => key)];

  expect(keys.filter(key => !KEYS.includes(key))).toEqual([]);
});

test('each template key in the source matches a text', () => {
  const hasNoMatch = pattern => !KEYS.some(key => pattern.test(key));

  expect(KEY_PATTERNS.filter(hasNoMatch)).toEqual([]);
});

test('each text is used by a literal key, or by a template with a value that the source names', () => {
  const isUnused = key =>
    !LITERAL_KEYS.includes(key) && !isBuiltByTemplate(key);

  expect(KEYS.filter(isUnused)).toEqual([]);
});

test('each call with a literal key passes the placeholders of its text', () => {
  const lacksPlaceholder = ({ key, optionNames }) =>
    optionNames !== null &&
    getRequiredOptionNames(key).some(name => !optionNames.includes(name));

  expect(calls.filter(lacksPlaceholder)).toEqual([]);
});
