/**
 * Wraps `database` for one launch of the app. `getFault()` is asked for each operation and returns
 * `error`, `delay` or null. After `terminate`, as in a killed process, no operation runs or settles.
 */
export function createFaultyDatabase({ clock, database, getFault, delayMs }) {
  let isTerminated = false;

  async function runOperation(operation, failOperation) {
    const fault = getFault();
    if (fault === 'delay') {
      await new Promise(resolve => clock.setTimeout(resolve, delayMs));
    }
    if (isTerminated) {
      return new Promise(() => {});
    }
    return fault === 'error' ? failOperation() : operation();
  }

  const failingStatement = ['SELECT * FROM injected_failure'];

  return {
    executeSql: (sql, parameters) =>
      runOperation(
        () => database.executeSql(sql, parameters),
        () => database.executeSql(...failingStatement),
      ),

    /** A batch fails after its own statements have run. */
    executeBatch: statements =>
      runOperation(
        () => database.executeBatch(statements),
        () => database.executeBatch([...statements, failingStatement]),
      ),

    terminate() {
      isTerminated = true;
    },
  };
}
