import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {SCHEMA_VERSION_KEY} from 'services/storage/database';
import {SCHEMA_VERSION} from 'services/storage/schema';
import {createSqliteAdapter, migrations} from 'services/storage/sqliteAdapter';
import backup from '../fixtures/version1/backup.json';
import storage from '../fixtures/version1/storage.json';
import GameSession from '../support/GameSession';
import SqliteDriver from '../support/SqliteDriver';
import TestDisk from '../support/TestDisk';

let directory;
const getDatabasePath = () => path.join(directory, 'pipkeep.db');
const createFileDisk = keyValueEntries =>
  new TestDisk(
    schema => createSqliteAdapter(schema, getDatabasePath()),
    keyValueEntries,
  );

const writeVersion1Database = () => {
  const driver = new SqliteDriver(getDatabasePath());
  driver.exec(`${storage.sqliteSchema} pragma user_version = 1;`);
  for (const [table, rows] of Object.entries(storage.rows)) {
    for (const row of rows) {
      const columns = Object.keys(row);
      const values = Object.values(row).map(value =>
        typeof value === 'boolean' ? Number(value) : value,
      );
      driver
        .prepare(
          `insert into ${table} ("${columns.join('", "')}") values (${columns.map(() => '?')})`,
        )
        .run(values);
    }
  }
  return driver;
};

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pipkeep-'));
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

test('version 1 data opens whole', async () => {
  writeVersion1Database().close();
  const disk = createFileDisk(storage.keyValues);
  expect(
    await Promise.all(backup.games.map(({id}) => disk.readGame(id))),
  ).toMatchObject(backup.games);
});

test('migrations reach the current schema version', () => {
  expect([migrations.minVersion, migrations.maxVersion]).toEqual([
    1,
    SCHEMA_VERSION,
  ]);
});

test('a database with a newer schema is refused and left as it is', async () => {
  const driver = writeVersion1Database();
  driver.exec(`pragma user_version = ${SCHEMA_VERSION + 1}`);
  driver.close();
  const bytes = fs.readFileSync(getDatabasePath());
  const {gameRepository} = createFileDisk({
    [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION + 1),
  }).openServices();
  await expect(
    gameRepository.saveGame(new GameSession().getStoredGame()),
  ).rejects.toMatchObject({code: 'newer'});
  expect(fs.readFileSync(getDatabasePath()).equals(bytes)).toBe(true);
});

describe('on a full disk', () => {
  let disk;
  let repository;
  let driver;
  let session;

  beforeEach(async () => {
    disk = createFileDisk();
    repository = disk.openServices().gameRepository;
    session = new GameSession().setScores(5);
    await repository.saveGame(session.getStoredGame());
    driver = SqliteDriver.lastOpened;
    driver.pragma('max_page_count = 1');
    for (let index = 0; index < 300; index++) {
      session.changeCounter(1, 'add', 1);
    }
    await expect(
      repository.saveGame(session.getStoredGame()),
    ).rejects.toBeDefined();
  });

  test('the last saved state stays intact', async () => {
    expect(
      (await disk.readGame('game-1')).players.map(
        player => player.counters.score,
      ),
    ).toEqual([5, 0]);
  });

  test('everything owed is written once there is room', async () => {
    driver.pragma('max_page_count = 100000');
    await repository.saveGame(session.getStoredGame());
    expect(await disk.readGame('game-1')).toEqual(session.getStoredGame());
  });

  test('a game can still be deleted', async () => {
    await repository.deleteGame('game-1');
    expect(await disk.listAllRows()).toEqual([]);
  });
});
