import { readCaptureFile } from './captures/captureFile';
import { decodeNotifications } from './captures/decodeNotifications';
import { resolveArgumentPath } from './captures/resolveArgumentPath';

function printDecodedFile(filePath) {
  const { notifications } = readCaptureFile(resolveArgumentPath(filePath));
  const { isImplausible, ...result } = decodeNotifications(notifications);
  process.stdout.write(`${JSON.stringify(result)}\n`);
  if (result.snapshot === null) {
    console.error(`Warning: ${filePath} has no valid cell frame`);
  }
  if (isImplausible) {
    console.error(`Warning: the snapshot of ${filePath} is implausible`);
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s decode -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    printDecodedFile(filePath);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
