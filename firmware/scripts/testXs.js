/** Runs the logger on XS, the firmware's JavaScript engine, and compares the result with Node's. */
import '@endo/init/debug.js';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import { TextDecoder } from 'node:util';
import vm from 'node:vm';
import { xsnap } from '@agoric/xsnap';
import { buildSync } from 'esbuild';

const resolveTestFile = fileName =>
  fileURLToPath(new URL(`../../test/xs/${fileName}`, import.meta.url));

function bundleScenario() {
  const { outputFiles } = buildSync({
    entryPoints: [resolveTestFile('loggerScenario.js')],
    alias: { timers: resolveTestFile('timers.js') },
    banner: { js: "'use strict';" },
    bundle: true,
    globalName: 'scenario',
    write: false,
  });
  return outputFiles[0].text;
}

async function runOnXs(source) {
  let output;
  const worker = await xsnap({
    spawn,
    fs,
    os: os.type(),
    meteringLimit: 0,
    stderr: 'inherit',
    async handleCommand(bytes) {
      output = new TextDecoder().decode(bytes);
      return new Uint8Array(0);
    },
  });
  // The SDK's linker freezes the built-in prototypes, which makes assigning an inherited name throw.
  await worker.evaluate(
    '[Object, Array, Error, Function].forEach(type => Object.freeze(type.prototype));',
  );
  await worker.evaluate(`${source}
    scenario.runScenario()
      .catch(error => JSON.stringify({ error: error.stack }))
      .then(text => issueCommand(new TextEncoder().encode(text).buffer));`);
  await worker.close();
  return JSON.parse(output);
}

async function runOnNode(source) {
  return JSON.parse(
    await vm.runInNewContext(`${source} scenario.runScenario();`, {
      setImmediate,
    }),
  );
}

const source = bundleScenario();
const result = await runOnXs(source);

assert.ifError(result.error);
assert.equal(result.archivedRecords.length, 2000);
assert.equal(result.uartRecords.length, 5);
assert.equal(result.ble.records.length, 4);
assert.deepEqual(result.ble.relayedTypes, [
  'deviceInfo',
  'settings',
  'reading',
]);
assert.equal(result.ble.refusalCode, 'setupWindowClosed');
assert.deepEqual(result, await runOnNode(source));
process.stdout.write('The logger gives the same results on XS as on Node.\n');
