import {randomUUID} from 'node:crypto';
import logger from '@nozbe/watermelondb/utils/common/logger';
import {createStorageServices} from 'services/storage';
import {createDatabase} from 'services/storage/database';
import {CHILD_TABLES} from 'services/storage/schema';
import {createSqliteAdapter} from 'services/storage/sqliteAdapter';
import {createMemoryKeyValueStore} from '../standIns/memoryKeyValueStore';

logger.silence();

export const openSqliteAdapter = (schema, name) =>
  createSqliteAdapter(schema, `file:${name}?mode=memory&cache=shared`);

/** Storage that outlives the services opened on it, as a device's does a process. */
export default class TestDisk {
  failsBatches = false;
  batches = [];

  constructor(openAdapter = openSqliteAdapter, keyValueEntries = {}) {
    this.name = randomUUID();
    this.keyValueStore = createMemoryKeyValueStore(keyValueEntries);
    this.createAdapter = async schema => {
      const adapter = await openAdapter(schema, this.name);
      return {
        unsafeQueryRaw: adapter.unsafeQueryRaw.bind(adapter),
        queryIds: adapter.queryIds.bind(adapter),
        batch: (operations, callback, onProgress) => {
          this.batches.push(operations);
          return this.failsBatches
            ? callback({
                error: new Error('Database failure: failsBatches=true'),
              })
            : adapter.batch(operations, callback, onProgress);
        },
      };
    };
    this.database = createDatabase(this);
  }

  openServices() {
    return createStorageServices(this);
  }

  setFull(isFull) {
    this.failsBatches = isFull;
    this.keyValueStore.failsWrites = isFull;
  }

  readGame(gameId) {
    return this.openServices().gameRepository.readGame(gameId);
  }

  async listAllRows() {
    const rowsByTable = await Promise.all(
      ['games', ...CHILD_TABLES].map(table => this.database.queryRows(table)),
    );
    return rowsByTable.flat();
  }

  listDraftKeys() {
    return [...this.keyValueStore.entries.keys()].filter(key =>
      key.startsWith('drafts:'),
    );
  }

  async updateRow(table, id, changes) {
    const row = (await this.database.queryRows(table)).find(
      candidate => candidate.id === id,
    );
    await this.database.writeBatch([['update', table, {...row, ...changes}]]);
  }
}
