import {openDB, unwrap, wrap} from 'idb';

// LokiJS, WatermelonDB's own web adapter, loses writes in a crash and is silent when storage is full.

const DATABASE_NAME = 'pipkeep-games';
const OPERATIONS_PER_PROGRESS_STEP = 1000;

/** Adds missing stores and indexes, and never deletes one. */
const upgradeDatabase = (database, transaction, schema) => {
  for (const {name, columnArray} of Object.values(schema.tables)) {
    const store = database.objectStoreNames.contains(name)
      ? transaction.objectStore(name)
      : database.createObjectStore(name, {keyPath: 'id'});
    columnArray
      .filter(
        column => column.isIndexed && !store.indexNames.contains(column.name),
      )
      .forEach(column => store.createIndex(column.name, column.name));
  }
};

const createKeyRange = ({operator, right}) => {
  switch (operator) {
    case 'eq':
      return IDBKeyRange.only(right.value);
    case 'lt':
      return IDBKeyRange.upperBound(right.value, true);
    default:
      throw new Error(`Unsupported query comparison: operator=${operator}`);
  }
};

const openQuery = (database, {table, description: {where, sortBy}}) => {
  const columns = new Set([
    ...where.map(clause => clause.left),
    ...sortBy.map(clause => clause.sortColumn),
  ]);
  if (columns.size > 1 || where.length > 1) {
    throw new Error(
      `A query may use one condition on one column: columns=${[...columns]}`,
    );
  }
  const [column = 'id'] = columns;
  const {store} = database.transaction(table);
  return {
    source: column === 'id' ? store : store.index(column),
    range: where.length > 0 ? createKeyRange(where[0].comparison) : null,
  };
};

const readRows = async (database, query) => {
  const {source, range} = openQuery(database, query);
  const {sortBy, take} = query.description;
  if (sortBy[0]?.sortOrder !== 'desc') {
    return source.getAll(range, take);
  }
  const rows = [];
  let cursor = await source.openCursor(range, 'prev');
  while (cursor) {
    rows.push(cursor.value);
    cursor = rows.length === take ? null : await cursor.continue();
  }
  return rows;
};

const readIds = (database, query) => {
  const {source, range} = openQuery(database, query);
  return source.getAllKeys(range);
};

const enqueueOperations = async (transaction, operations, onProgress) => {
  for (const [index, [type, table, rowOrId]] of operations.entries()) {
    const store = transaction.objectStore(table);
    const request =
      type === 'destroyPermanently'
        ? store.delete(rowOrId)
        : store.put(rowOrId);
    if (onProgress && (index + 1) % OPERATIONS_PER_PROGRESS_STEP === 0) {
      // Awaiting a request frees the main thread and keeps the transaction open.
      await wrap(request);
      onProgress(index / operations.length);
    }
  }
};

const writeBatch = async (database, operations, onProgress) => {
  if (operations.length === 0) {
    return;
  }
  const transaction = database.transaction(
    [...new Set(operations.map(([, table]) => table))],
    'readwrite',
  );
  const commitOperations = async () => {
    try {
      await enqueueOperations(unwrap(transaction), operations, onProgress);
      transaction.commit();
    } catch (error) {
      // A put() that throws leaves the transaction open, and the earlier operations would commit.
      if (!transaction.error) {
        transaction.abort();
      }
      throw error;
    }
  };
  await Promise.all([commitOperations(), transaction.done]);
};

/** The part of WatermelonDB's adapter interface that services/storage uses. */
export const createIndexedDbAdapter = (
  schema,
  databaseName = DATABASE_NAME,
) => {
  let connection = null;

  const dropConnection = () => {
    connection?.then(
      database => database.close(),
      () => {},
    );
    connection = null;
  };

  const connect = () => {
    connection ??= openDB(databaseName, schema.version, {
      upgrade: (database, _oldVersion, _newVersion, transaction) =>
        upgradeDatabase(database, transaction, schema),
      blocking: dropConnection,
    });
    return connection;
  };

  const createMethod = operation => async (argument, callback, onProgress) => {
    try {
      callback({value: await operation(await connect(), argument, onProgress)});
    } catch (error) {
      // The browser may have closed the connection, so the next call opens a new one.
      dropConnection();
      callback({error});
    }
  };

  return {
    schema,
    unsafeQueryRaw: createMethod(readRows),
    queryIds: createMethod(readIds),
    batch: createMethod(writeBatch),
  };
};
