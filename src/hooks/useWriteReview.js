import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSeriousConsequence } from '../battery/changeConsequences';
import { findUnsafeSettings } from '../battery/chemistryLimits';
import { createWritePlan } from '../battery/writePlan';
import useCellVoltages from './useCellVoltages';
import useSettingTexts from './useSettingTexts';

/** The diff between `settings` and `targetValues`, with each change's warnings and their acknowledgement. */
export default function useWriteReview({ device, settings, targetValues }) {
  const { t } = useTranslation();
  const { describeRisk } = useSettingTexts(settings.protocol);
  const cellV = useCellVoltages(device.id);
  const [acknowledgedWarnings, setAcknowledgedWarnings] = useState([]);

  function listWarnings(change) {
    const { chemistry } = device;
    const unsafeSettings = chemistry
      ? findUnsafeSettings({ [change.key]: change.newValue }, chemistry)
      : [];
    const risks = unsafeSettings.map(unsafeSetting =>
      describeRisk(unsafeSetting, chemistry),
    );
    return hasSeriousConsequence(change, cellV)
      ? [t(`settings.consequences.${change.key}`), ...risks]
      : risks;
  }

  const plan = createWritePlan(settings, targetValues);
  const changes = plan.changes.map(change => ({
    ...change,
    warnings: listWarnings(change),
  }));
  const warnings = changes.flatMap(change => change.warnings);

  return {
    changes,
    issues: plan.issues,
    hasWarnings: warnings.length > 0,
    // A warning that appears later is not covered by the earlier acknowledgement.
    isAcknowledged: warnings.every(warning =>
      acknowledgedWarnings.includes(warning),
    ),
    setAcknowledged: isAcknowledged =>
      setAcknowledgedWarnings(isAcknowledged ? warnings : []),
  };
}
