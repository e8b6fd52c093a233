import fs from 'fs';
import { fileURLToPath } from 'url';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileSystem, getFilePath } from '../../src/platform/fileSystem';
import { shareSheet } from '../../src/platform/shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./fakes/reactNativeFs').createFakeFs(),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() =>
  fs.rmSync(CachesDirectoryPath, { recursive: true, force: true }),
);

describe('fileSystem', () => {
  it('writes and appends UTF-8 text', async () => {
    await fileSystem.writeFile('history.csv', 'Łódź,');
    await fileSystem.appendFile('history.csv', '21 °C');
    expect(fs.readFileSync(getFilePath('history.csv'), 'utf8')).toBe(
      'Łódź,21 °C',
    );
  });

  it('lists a file with its modification time in ms', async () => {
    const modifiedAt = Date.UTC(2027, 0, 1);
    await fileSystem.writeFile('history.csv', '');
    fs.utimesSync(getFilePath('history.csv'), 0, modifiedAt / 1000);
    expect(await fileSystem.listFiles()).toEqual([
      { fileName: 'history.csv', modifiedAt },
    ]);
  });

  it('lists nothing after the system has cleared the cache', async () => {
    expect(await fileSystem.listFiles()).toEqual([]);
  });

  it('deletes a file', async () => {
    await fileSystem.writeFile('history.csv', '');
    await fileSystem.deleteFile('history.csv');
    expect(await fileSystem.listFiles()).toEqual([]);
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(fileSystem.deleteFile('missing.csv')).resolves.toBeUndefined();
  });
});

describe('shareSheet', () => {
  const file = { fileName: 'Łódź 1.csv', mimeType: 'text/csv' };

  it('shares the encoded URL of a written file', async () => {
    await fileSystem.writeFile(file.fileName, 'content');
    await shareSheet.shareFile(file);
    const [{ url, type }] = Share.open.mock.lastCall;
    expect(url).toBe(new URL(url).href);
    expect(fs.readFileSync(fileURLToPath(url), 'utf8')).toBe('content');
    expect(type).toBe('text/csv');
  });

  it('resolves when the user cancels', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    });
    await expect(shareSheet.shareFile(file)).resolves.toBeUndefined();
  });

  it('rejects when the sheet does not open', async () => {
    Share.open.mockRejectedValueOnce(new Error('No activity'));
    await expect(shareSheet.shareFile(file)).rejects.toThrow('No activity');
  });
});
