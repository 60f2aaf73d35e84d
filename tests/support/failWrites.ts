/** Makes every insert into and update of `tableName` fail as it does on a full disk. */
export async function failWrites(database, tableName) {
  for (const operation of ['INSERT', 'UPDATE']) {
    await database.runExclusive((connection) =>
      connection.execute(`
        CREATE TRIGGER fail_${operation}_${tableName} BEFORE ${operation} ON ${tableName}
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
    );
  }
}
