import path from 'node:path';
import { runCLI } from 'jest';
import { readCaptureDirectory } from './captures/captureFile';
import { resolveArgumentPath } from './captures/resolveArgumentPath';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const CONFIG_PATH = path.join(ROOT_DIRECTORY, 'test/captures/jest.config.js');

function printSummary(passedCount, failedCount) {
  process.stdout.write(`${passedCount} passed, ${failedCount} failed\n`);
}

async function testCaptures(directoryArgument) {
  if (!directoryArgument) {
    throw new Error('Usage: npm run test:captures -- DIRECTORY');
  }
  const directory = resolveArgumentPath(directoryArgument);
  if (readCaptureDirectory(directory).length === 0) {
    throw new Error(`Directory ${directory} has no capture files`);
  }

  process.env.CAPTURE_DIRECTORY = directory;
  process.env.NODE_ENV = 'test';
  const { results } = await runCLI({ config: CONFIG_PATH }, [ROOT_DIRECTORY]);
  printSummary(
    results.numPassedTests,
    results.numFailedTests + results.numRuntimeErrorTestSuites,
  );
  process.exitCode = results.success ? 0 : 1;
}

testCaptures(process.argv[2]).catch(error => {
  console.error(error.message);
  printSummary(0, 1);
  process.exitCode = 1;
});
