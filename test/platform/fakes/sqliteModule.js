import { openEmptyDatabase } from '../../support/testDatabase';

/**
 * Creates a fake of the patched native module under react-native-sqlite-storage.
 * The library's own JavaScript runs on top of it.
 */
export async function createFakeSqlite(variant) {
  const engine = await openEmptyDatabase(variant);

  async function runStatement({ sql, params }) {
    try {
      const rows = await engine.executeSql(sql, params);
      // Android omits `rows` from an empty result.
      return { type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch (error) {
      return { type: 'error', result: { message: String(error) } };
    }
  }

  return {
    open: jest.fn((options, onSuccess) => setImmediate(onSuccess)),

    async backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = [];
      for (const statement of executes) {
        const hasFailed = results.at(-1)?.type === 'error';
        results.push(
          hasFailed ? { type: 'error' } : await runStatement(statement),
        );
      }
      onSuccess(results);
    },
  };
}
