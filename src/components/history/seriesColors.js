import { getCellColor } from '../../config/theme/cellColors';

/** A cell or a sensor has its own colour; a metric of the whole pack (`seriesIndex` null) has the theme's. */
export const getSeriesColor = (theme, seriesIndex) =>
  seriesIndex === null
    ? theme.colors.chartSeries
    : getCellColor(seriesIndex, theme.dark);
