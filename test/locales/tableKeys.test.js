import { getFaultKeys } from '../../src/battery/activeAlarms';
import { CHEMISTRIES } from '../../src/battery/chemistryLimits';
import {
  CHART_METRICS,
  RANGE_DURATIONS_MS,
  SOURCE_FILTERS,
} from '../../src/config/historyOptions';
import { MIN_RSSI_BY_LEVEL } from '../../src/config/linkQuality';
import { METRICS } from '../../src/config/metrics';
import { PALETTES } from '../../src/config/theme/palettes';
import en from '../../src/locales/en';
import { ALARM_KEYS } from '../../src/protocol/jk/alarms';
import { PROTOCOLS } from '../../src/protocol/jk/protocols';
import { getSettingDefinitions } from '../../src/protocol/jk/settingsTable';
import { UART_ALARM_KEYS } from '../../src/protocol/jk/uartTable';

const SETTINGS = PROTOCOLS.flatMap(protocol => getSettingDefinitions(protocol));

const DOCUMENTED_ALARM_KEYS = getFaultKeys([
  ...ALARM_KEYS,
  ...UART_ALARM_KEYS,
]).filter(key => key && !key.startsWith('unknown'));

test.each([
  ['alarms', en.alarms.items, [...DOCUMENTED_ALARM_KEYS, 'unknown']],
  ['settings', en.settings.items, SETTINGS.map(({ key }) => key)],
  ['setting groups', en.settings.groups, SETTINGS.map(({ group }) => group)],
  ['chemistry names', en.settings.chemistry.names, CHEMISTRIES],
  ['chemistry descriptions', en.settings.chemistry.descriptions, CHEMISTRIES],
  ['metrics', en.metrics, Object.keys(METRICS)],
  ['themes', en.appSettings.themes, [...Object.keys(PALETTES), 'system']],
  ['chart metrics', en.history.metrics, Object.keys(CHART_METRICS)],
  ['history sources', en.history.sources, SOURCE_FILTERS],
  [
    'history ranges',
    en.history.ranges,
    [...Object.keys(RANGE_DURATIONS_MS), 'custom'],
  ],
  [
    'signal levels',
    en.diagnostics.signal.levels,
    Object.keys(MIN_RSSI_BY_LEVEL),
  ],
])('the texts of the %s match their table', (_, texts, tableKeys) => {
  expect(new Set(Object.keys(texts))).toEqual(new Set(tableKeys));
});

test.each([
  ['alarm', en.alarms.items, ['title', 'advice']],
  ['setting', en.settings.items, ['label', 'hint']],
])('each %s has all of its texts', (_, items, textNames) => {
  const isIncomplete = key => textNames.some(name => !items[key][name]);

  expect(Object.keys(items).filter(isIncomplete)).toEqual([]);
});
