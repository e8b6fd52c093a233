import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import { getLiveColors } from '../common/tones';
import CellRow from './CellRow';
import { columnStyles, TABLE_MAX_FONT_SCALE } from './cellTableColumns';

const HEADER_STYLES = {
  cell: columnStyles.cell,
  voltage: columnStyles.voltage,
  deviation: columnStyles.number,
  wire: columnStyles.number,
};

export default function CellTable({ snapshot, statistics, isStale }) {
  const { t } = useTranslation();
  const extremes =
    statistics.deltaMv === 0
      ? {}
      : { [statistics.maxIndex]: 'max', [statistics.minIndex]: 'min' };
  return (
    <RowGroup color={getLiveColors(isStale).fillColor}>
      <View aria-hidden style={columnStyles.row}>
        {Object.entries(HEADER_STYLES).map(([column, style]) => (
          <ThemedText
            key={column}
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
            style={style}
          >
            {t(`cells.columns.${column}`)}
          </ThemedText>
        ))}
      </View>
      {snapshot.cellV.map((voltage, index) => (
        <CellRow
          key={index}
          number={index + 1}
          voltage={voltage}
          deviationMv={Math.round((voltage - statistics.averageV) * 1000)}
          wireResistance={snapshot.cellR[index]}
          extreme={extremes[index]}
          isBalancing={snapshot.balancing[index]}
          hasWireWarning={snapshot.wireWarnings?.[index]}
          isStale={isStale}
        />
      ))}
    </RowGroup>
  );
}
