import * as Q from '@nozbe/watermelondb/QueryDescription';
import DataError from 'rules/DataError';
import {SCHEMA_VERSION, schema} from './schema';

export const SCHEMA_VERSION_KEY = 'schemaVersion';

const buildQuery = (table, clauses) => ({
  table,
  description: Q.buildQueryDescription(clauses),
  associations: [],
});

/**
 * Promise-based access to a WatermelonDB adapter. It uses raw rows, because the
 * model cache never evicts and stays modified after a failed batch.
 */
export const createDatabase = ({createAdapter, keyValueStore}) => {
  let adapterPromise = null;

  // SQLiteAdapter's constructor erases a database with a newer schema, so the version is checked first.
  const openAdapter = async () => {
    const storedVersion = Number(
      await keyValueStore.getItem(SCHEMA_VERSION_KEY),
    );
    if (Number.isNaN(storedVersion) || storedVersion > SCHEMA_VERSION) {
      throw new DataError(
        'newer',
        `Unsupported schema: storedVersion=${storedVersion}`,
      );
    }
    if (storedVersion < SCHEMA_VERSION) {
      await keyValueStore.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
    }
    return createAdapter(schema);
  };

  const connect = () => {
    adapterPromise ??= openAdapter().catch(error => {
      adapterPromise = null;
      throw error;
    });
    return adapterPromise;
  };

  const callAdapter = async (method, argument, ...extraArguments) => {
    const adapter = await connect();
    return new Promise((resolve, reject) => {
      const handleResult = ({value, error}) =>
        error ? reject(error) : resolve(value);
      adapter[method](argument, handleResult, ...extraArguments);
    });
  };

  return {
    connect,
    queryRows: (table, ...clauses) =>
      callAdapter('unsafeQueryRaw', buildQuery(table, clauses)),
    queryIds: (table, ...clauses) =>
      callAdapter('queryIds', buildQuery(table, clauses)),
    /** One transaction. Only the IndexedDB adapter calls `onProgress`. */
    writeBatch: (operations, onProgress) =>
      callAdapter('batch', operations, onProgress),
  };
};
