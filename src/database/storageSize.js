/** Resolves with the bytes of the database file that hold data. SQLite reuses the free pages. */
export async function loadUsedBytes(database) {
  const loadPragma = async name =>
    (await database.executeSql(`PRAGMA ${name}`))[0][name];

  const pageCount = await loadPragma('page_count');
  const freePageCount = await loadPragma('freelist_count');
  return (pageCount - freePageCount) * (await loadPragma('page_size'));
}
