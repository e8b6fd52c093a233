import CodedError from '../../utils/CodedError';
import { createExportFileName, deleteOldExports } from '../exportFiles';
import { formatCsvHeader, formatCsvRows, selectCsvSeries } from './csvFormat';

const PAGE_SIZE = 1000;

export function createExportService({
  clock,
  deviceService,
  fileSystem,
  historyService,
  shareSheet,
}) {
  /** Writes the points of `query` one page at a time, so memory does not grow with the range. */
  async function writeCsv(fileName, query, contents, { onProgress, signal }) {
    const seriesList = selectCsvSeries(contents.seriesList);
    const isDemo = deviceService.getDevice(query.deviceId).kind === 'demo';
    const tagDemoPoint = point =>
      isDemo && point.source === 'phone' ? { ...point, source: 'demo' } : point;

    await fileSystem.writeFile(fileName, formatCsvHeader(seriesList));
    let fromTs = query.fromTs;
    let writtenCount = 0;
    while (!signal?.aborted) {
      const points = await historyService.loadPointPage(
        { ...query, fromTs },
        { seriesList, pageSize: PAGE_SIZE },
      );
      if (points.length === 0) {
        return;
      }
      await fileSystem.appendFile(
        fileName,
        formatCsvRows(points.map(tagDemoPoint), seriesList),
      );
      fromTs = points.at(-1).ts + 1;
      writtenCount += points.length;
      // Recording can add points to the range during the export.
      const totalCount = Math.max(contents.pointCount, writtenCount);
      onProgress?.({ writtenCount, totalCount });
    }
  }

  return {
    /**
     * Writes the points of `query` to a CSV file and opens the share sheet. A cancelled or failed
     * export leaves no file. Rejects with the code `nothingToExport` for a range without points.
     *
     * @param {import('../../types/history').HistoryQuery} query
     * @param {{onProgress?: (progress: {writtenCount: number, totalCount: number}) => void, signal?: AbortSignal}} options
     */
    async exportHistory(query, options = {}) {
      const contents = await historyService.loadContents(query);
      if (contents.pointCount === 0) {
        throw new CodedError(
          'nothingToExport',
          `No point between fromTs ${query.fromTs} and toTs ${query.toTs}`,
        );
      }
      await deleteOldExports({ fileSystem, clock });
      const fileName = createExportFileName({
        label: deviceService.getDevice(query.deviceId).name,
        timeMs: clock.now(),
        extension: 'csv',
      });

      try {
        await writeCsv(fileName, query, contents, options);
      } catch (error) {
        await Promise.allSettled([fileSystem.deleteFile(fileName)]);
        throw error;
      }
      if (options.signal?.aborted) {
        await fileSystem.deleteFile(fileName);
        return { isCancelled: true };
      }
      await shareSheet.shareFile({ fileName, mimeType: 'text/csv' });
      return { isCancelled: false };
    },

    start() {
      deleteOldExports({ fileSystem, clock });
    },
  };
}
