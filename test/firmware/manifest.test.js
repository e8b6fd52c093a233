import { readFileSync } from 'fs';
import path from 'path';
import { buildSync } from 'esbuild';
import manifest from '../../firmware/manifest.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The SDK resolves a relative import against the importer's name in the manifest, not its path. */
function isListedUnderItsPath(filePath) {
  const moduleName = filePath.replace(/\.js$/, '');
  const wildcard = `${path.posix.dirname(moduleName)}/*`;
  return [manifest.modules[moduleName] ?? manifest.modules[wildcard] ?? []]
    .flat()
    .some(source =>
      [moduleName, wildcard].includes(path.posix.join('firmware', source)),
    );
}

test('the manifest lists every module that the firmware imports', () => {
  const { metafile } = buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [`${manifest.creation.main}.js`],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  const filePaths = Object.keys(metafile.inputs);

  expect(filePaths).toContain('src/protocol/jk/streamDecoder.js');
  expect(filePaths.filter(filePath => !isListedUnderItsPath(filePath))).toEqual(
    [],
  );
});

test('the linker strips no built-in, since it cannot see the DataView methods that the decoder calls by computed name', () => {
  expect(manifest.strip).toEqual([]);
});

test('the partitions follow one another and fill 4 MB', () => {
  const [, ...lines] = readFileSync(
    path.join(ROOT_DIRECTORY, 'firmware/partitions.csv'),
    'utf8',
  )
    .trim()
    .split('\n');
  const partitions = lines.map(line => line.split(',').slice(3).map(Number));

  expect(partitions.map(([offset, size]) => offset + size)).toEqual([
    ...partitions.slice(1).map(([offset]) => offset),
    4 * 1024 * 1024,
  ]);
});
