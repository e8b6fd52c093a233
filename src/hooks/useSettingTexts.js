import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToDisplay, isSwitch } from '../battery/settingInput';
import { findSettingDefinition } from '../protocol/jk/settingsTable';
import useFormatter from './useFormatter';

/** Formats the values, issues and risks of the settings of `protocol` in the user's language and unit. */
export default function useSettingTexts(protocol) {
  const { t } = useTranslation();
  const { formatNumber, tempUnit } = useFormatter();

  return useMemo(() => {
    const decimalSeparator = formatNumber(0.5, 1)[1];
    const getSettingLabel = key => t(`settings.items.${key}.label`);

    /** `number` has no thousands separator, so that it can be edited and parsed again. */
    function formatSetting(key, storedValue) {
      const definition = findSettingDefinition(protocol, key);
      if (isSwitch(definition)) {
        const text = storedValue === 1 ? t('common.on') : t('common.off');
        return { number: text, unit: '', text };
      }
      const { value, decimals, unit } = convertToDisplay(
        definition,
        storedValue,
        tempUnit,
      );
      const number = value
        .toFixed(decimals)
        .replace('.', decimalSeparator)
        .replace('-', '\u2212');
      return { number, unit, text: unit ? `${number}\u00A0${unit}` : number };
    }

    function describeIssue({ key, code, otherKey, otherValue }) {
      const { min, max } = findSettingDefinition(protocol, key);
      return t(`settings.issues.${code}`, {
        min: formatSetting(key, min).number,
        max: formatSetting(key, max).text,
        otherSetting: otherKey && getSettingLabel(otherKey),
        otherValue: otherKey && formatSetting(otherKey, otherValue).text,
      });
    }

    const describeChange = ({ key, oldValue, newValue }) =>
      t('settings.change', {
        oldValue: formatSetting(key, oldValue).text,
        newValue: formatSetting(key, newValue).text,
      });

    return {
      getSettingLabel,
      formatSetting,
      describeIssue,
      describeChange,
      describeChangeWithLabel: change =>
        `${getSettingLabel(change.key)}: ${describeChange(change)}`,
      describeRisk: ({ key, risk, limit }, chemistry) =>
        t(`settings.risks.${risk}`, {
          chemistry: t(`settings.chemistry.names.${chemistry}`),
          limit: formatSetting(key, limit).text,
        }),
    };
  }, [formatNumber, protocol, t, tempUnit]);
}
