import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import useChartFont from './useChartFont';
import useFormatter from './useFormatter';

/** Returns the font, colours and formatter of chart axes as one stable object. */
export default function useAxisStyle() {
  const font = useChartFont();
  const { colors } = useTheme();
  const formatter = useFormatter();
  return useMemo(
    () => ({ font, colors, formatter }),
    [colors, font, formatter],
  );
}
