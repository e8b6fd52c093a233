export const MODIFYING_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/i;

/** How react-native-sqlite-storage binds parameters on each platform. */
const PARAMETER_BINDERS = {
  android: (sql, parameters) => ({
    sql,
    values: MODIFYING_STATEMENT.test(sql)
      ? parameters
      : parameters.map(value => String(value ?? '')),
  }),

  // sql.js binds a whole number as an integer, so the statement converts it to a double.
  ios(sql, parameters) {
    let index = 0;
    const convertPlaceholder = () =>
      typeof parameters[index++] === 'number' ? '(? + 0.0)' : '?';
    return { sql: sql.replace(/\?/g, convertPlaceholder), values: parameters };
  },
};

/**
 * Creates a Database over an open sql.js connection, which `getConnection` returns until a new file replaces it.
 * Statements use anonymous `?` placeholders.
 *
 * @param {object} firstConnection
 * @param {'android'|'ios'} platform
 * @returns {import('../../src/types/platform').Database}
 */
export function createSqlJsDatabase(firstConnection, platform = 'android') {
  let connection = firstConnection;

  function runStatement(text, parameters = []) {
    const { sql, values } = PARAMETER_BINDERS[platform](text, parameters);
    const statement = connection.prepare(sql);
    try {
      statement.bind(values);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeSql: async (sql, parameters) => runStatement(sql, parameters),

    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) =>
          runStatement(sql, parameters),
        );
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },

    async switchToNewFile() {
      connection = new connection.constructor();
    },

    getConnection: () => connection,
  };
}
