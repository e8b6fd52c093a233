import { useFont } from '@shopify/react-native-skia';
import { useTheme } from 'react-native-paper';
import usePlatform from './usePlatform';

const AXIS_FONT_SIZE = 11;

/** Returns the Skia font of chart axes in the theme's typeface, or null while it loads. */
export default function useChartFont() {
  const { chartFonts } = usePlatform();
  return useFont(chartFonts[useTheme().typeface], AXIS_FONT_SIZE);
}
