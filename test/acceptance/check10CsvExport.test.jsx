import { screen } from '@testing-library/react-native';
import { createRecentPoints, renderHistory } from '../support/historyScreen';

/** Holds each append to the file until the returned function is called. */
function suspendFileWrites({ platformAdapters: { fileSystem } }) {
  const { appendFile } = fileSystem;
  let resumeWrites;
  const resumed = new Promise(resolve => (resumeWrites = resolve));
  fileSystem.appendFile = (...parameters) =>
    resumed.then(() => appendFile(...parameters));
  return resumeWrites;
}

test('exporting 24 hours shares a file with the specified columns and only that range', async () => {
  const app = await renderHistory({ points: createRecentPoints(30) });

  await app.press('Export CSV');

  const [header, ...rows] = app.outputs.sharedFiles[0].text
    .trimEnd()
    .split('\r\n');
  expect(header).toBe(
    'timestamp,source,pack_v,current_a,power_w,soc_pct,temp1,temp2,cell1,cell2,cell3,cell4',
  );
  expect(rows).toHaveLength(24 * 12 + 1);
  expect(screen.queryByText(/^Exporting/)).toBeNull();
});

test('an empty range has nothing to export', async () => {
  const app = await renderHistory({});

  await app.press('Export CSV');

  expect(screen.getByText('Nothing to export')).toBeVisible();
  expect(app.outputs.sharedFiles).toEqual([]);
});

test('a cancelled export shares nothing', async () => {
  const app = await renderHistory({ points: createRecentPoints(1) });
  const resumeWrites = suspendFileWrites(app);
  await app.press('Export CSV');
  expect(screen.getByText(/^Exporting/)).toBeVisible();

  await app.press('Cancel');
  await app.perform(resumeWrites);

  expect(screen.queryByText(/^Exporting/)).toBeNull();
  expect(app.outputs.sharedFiles).toEqual([]);
});

test('a failed export is reported', async () => {
  const app = await renderHistory({ points: createRecentPoints(1) });
  app.platformAdapters.fileSystem.appendFile = () =>
    Promise.reject(new Error('ENOSPC'));

  await app.press('Export CSV');

  expect(screen.getByText('The export failed')).toBeVisible();
});
