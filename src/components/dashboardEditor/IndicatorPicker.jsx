import { useTranslation } from 'react-i18next';
import { SPACING } from '../../config/theme/dimensions';
import useLiveValue from '../../hooks/useLiveValue';
import PreviewOption from '../common/PreviewOption';
import ColumnGrid from '../layout/ColumnGrid';
import IndicatorPreview from './IndicatorPreview';

const INDICATOR_STYLES = ['ring', 'bar', 'cell', 'numeric'];

export default function IndicatorPicker({ device, value, onChange }) {
  const { t } = useTranslation();
  const socPct = useLiveValue(
    device.id,
    ({ snapshot }) => snapshot?.socPct ?? device.lastSocPct,
  );
  return (
    <ColumnGrid
      minColumnWidth={78}
      maxColumnCount={4}
      gap={SPACING.xs}
      isBalanced
    >
      {INDICATOR_STYLES.map(indicatorStyle => (
        <PreviewOption
          key={indicatorStyle}
          label={t(`dashboardEditor.indicators.${indicatorStyle}`)}
          isSelected={indicatorStyle === value}
          onPress={() => onChange(indicatorStyle)}
        >
          <IndicatorPreview indicatorStyle={indicatorStyle} socPct={socPct} />
        </PreviewOption>
      ))}
    </ColumnGrid>
  );
}
