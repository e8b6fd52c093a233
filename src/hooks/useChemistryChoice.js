import { useState } from 'react';
import { suggestConsistentChemistry } from '../battery/chemistryLimits';
import useCellVoltages from './useCellVoltages';

/** The selected chemistry, which starts as the confirmed one or else as the suggestion. */
export default function useChemistryChoice({ device, settings }) {
  const cellV = useCellVoltages(device.id);
  const [selectedChemistry, selectChemistry] = useState(device.chemistry);
  const suggestion = suggestConsistentChemistry({
    values: settings?.values,
    cellV,
  });
  return {
    value: selectedChemistry ?? suggestion,
    suggestion,
    onSelect: selectChemistry,
  };
}
