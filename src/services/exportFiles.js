import { lightFormat as formatDate } from 'date-fns/lightFormat';
import { DAY_MS } from '../utils/timing';

/** An app that received a file can still be reading it after the share sheet has closed. */
const MAX_EXPORT_AGE_MS = DAY_MS;

/** Everything but ASCII letters and digits, and the Unicode blocks of alphabets and CJK scripts. */
const UNSAFE_CHARACTERS = /[^A-Za-z0-9\u00c0-\u1fff\u3040-\ud7a3]+/;

/** Returns a name such as `cellvane-House-2027-01-11-120000.csv` that is valid for any `label`. */
export function createExportFileName({ label, timeMs, extension }) {
  const words = label.split(UNSAFE_CHARACTERS).filter(word => word !== '');
  const time = formatDate(timeMs, 'yyyy-MM-dd-HHmmss');
  return `${['cellvane', ...words, time].join('-')}.${extension}`;
}

/** Never rejects: a file that cannot be deleted now is tried again by the next call. */
export async function deleteOldExports({ fileSystem, clock }) {
  const files = await fileSystem.listFiles().catch(() => []);
  await Promise.allSettled(
    files
      .filter(({ modifiedAt }) => clock.now() - modifiedAt > MAX_EXPORT_AGE_MS)
      .map(({ fileName }) => fileSystem.deleteFile(fileName)),
  );
}
