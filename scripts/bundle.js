import { execFileSync } from 'child_process';
import fs from 'fs';
import path from 'path';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const WORKER_COUNT = 2;
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];
const HERMES_COMPILER_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

/** Returns the standard output. */
const runReactNative = (...cliArguments) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );

function assertEmpty(items, description) {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

const hasNativeCode = packageName =>
  packageName !== 'react-native' &&
  fs
    .readdirSync(path.join('node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));

function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative('config')).dependencies;
  const nativePackageNames = Object.keys(dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    assertEmpty(
      nativePackageNames.filter(
        name => !linkedPackages[name]?.platforms[platform],
      ),
      `Packages not linked on ${platform}`,
    );
  }
  console.log(`Autolinking: ${nativePackageNames.length} native packages`);
}

function checkCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', '--outputPath', outputPath);
  console.log(`Codegen: ${outputPath}`);
}

/** Returns the number of modules in the bundle. */
function checkBundleSources(sourceMapPath) {
  const sourcePaths = readJson(sourceMapPath).sources.map(source =>
    path.relative('.', source),
  );
  if (!sourcePaths.includes('App.jsx')) {
    throw new Error(`${sourceMapPath} does not list App.jsx`);
  }
  assertEmpty(
    sourcePaths.filter(sourcePath =>
      DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
    ),
    `Development files in ${sourceMapPath}`,
  );
  return sourcePaths.length;
}

function buildBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  fs.rmSync(directory, { recursive: true, force: true });
  fs.mkdirSync(directory, { recursive: true });

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave optimization to Hermes.
    '--minify=false',
    `--max-workers=${WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  );
  const moduleCount = checkBundleSources(sourceMapPath);
  execFileSync(
    HERMES_COMPILER_PATHS[process.platform],
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${bytecodePath}: ${moduleCount} modules, ${sizeMb} MB`);
}

checkAutolinking();
checkCodegen();
PLATFORMS.forEach(buildBundle);
