import assert from 'assert/strict';
import { execFileSync } from 'child_process';
import fs from 'fs';
import { transformFileSync } from '@babel/core';
import { buildSync } from 'esbuild';

const NODE_BUNDLE_PATH = 'build/hermes/node.js';
const HERMES_BUNDLE_PATH = 'build/hermes/hermes.js';
const TIME_ZONE = 'Europe/Warsaw';
const HERMES_PATHS = {
  darwin: 'node_modules/hermes-engine-cli/osx-bin/hermes',
  linux: 'node_modules/hermes-engine-cli/linux64-bin/hermes',
  win32: 'node_modules/hermes-engine-cli/win64-bin/hermes.exe',
};

/** Node runs the source as written. Hermes runs it after React Native's Babel preset. */
function buildBundles() {
  buildSync({
    entryPoints: ['test/hermes/main.js'],
    bundle: true,
    outfile: NODE_BUNDLE_PATH,
  });
  const { code } = transformFileSync(NODE_BUNDLE_PATH, {
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        // The default profile transforms classes, which Hermes 0.12 lacks.
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  });
  fs.writeFileSync(HERMES_BUNDLE_PATH, code);
}

const runScenarios = (enginePath, engineArguments) =>
  JSON.parse(
    execFileSync(enginePath, engineArguments, {
      encoding: 'utf8',
      env: { ...process.env, TZ: TIME_ZONE },
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    }),
  );

buildBundles();
const nodeResults = runScenarios(process.execPath, [NODE_BUNDLE_PATH]);
const hermesResults = runScenarios(HERMES_PATHS[process.platform], [
  '-O',
  '-w',
  HERMES_BUNDLE_PATH,
]);

for (const [name, expectedResults] of Object.entries(nodeResults)) {
  assert(expectedResults.length > 0, `Scenario ${name} has no results`);
  assert.deepEqual(
    { [name]: hermesResults[name] },
    { [name]: expectedResults },
  );
  console.log(`${name}: ${expectedResults.length} equal on Hermes and Node`);
}
console.log('Not checked: Intl output, which each phone takes from its system');
