import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

// Every schema version after 1 needs an entry: without one the adapter erases the database.
export const migrations = schemaMigrations({migrations: []});

export const createSqliteAdapter = async (schema, dbName = 'pipkeep') => {
  // The JSI mode needs native set-up that the New Architecture does not support.
  const adapter = new SQLiteAdapter({dbName, schema, migrations, jsi: false});
  await adapter.initializingPromise;
  return adapter;
};
