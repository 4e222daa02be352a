const Database = require('libsql');

class SqliteDriver extends Database {
  static lastOpened = null;

  constructor(path) {
    super(path);
    // Durability against power loss is not under test, and fsync would slow every write.
    this.exec('pragma synchronous = off');
    SqliteDriver.lastOpened = this;
  }

  // libsql ignores better-sqlite3's `simple` option.
  pragma(source, options) {
    const rows = super.pragma(source);
    return options?.simple ? Object.values(rows[0])[0] : rows;
  }
}

module.exports = SqliteDriver;
