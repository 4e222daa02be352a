import * as Q from '@nozbe/watermelondb/QueryDescription';
import {decodeGame, decodeSummary} from './decodeRows';
import {diffSnapshots, isSameSnapshot} from './diffSnapshots';
import {CHILD_TABLES} from './schema';

const createDraftsKey = (gameId, revision) => `drafts:${gameId}:${revision}`;

const hasDrafts = game => Object.keys(game.drafts).length > 0;

/** Stores games in their stored form. Callers must not overlap writes. */
export const createGameRepository = ({database, keyValueStore}) => {
  // The last saved snapshot of each game in memory, by game id.
  const snapshots = new Map();

  const queryGameRow = async gameId =>
    (await database.queryRows('games', Q.where('id', gameId)))[0];

  const querySummaries = async (...clauses) =>
    (await database.queryRows('games', ...clauses)).map(decodeSummary);

  const readSnapshot = async gameId => {
    const [row, ...childRows] = await Promise.all([
      queryGameRow(gameId),
      ...CHILD_TABLES.map(table =>
        database.queryRows(table, Q.where('game_id', gameId)),
      ),
    ]);
    if (!row) {
      return null;
    }
    const rowsByTable = Object.fromEntries(
      CHILD_TABLES.map((table, index) => [table, childRows[index]]),
    );
    const game = decodeGame(
      row,
      rowsByTable,
      await keyValueStore.getItem(row.drafts_key),
    );
    return {game, isRunning: false, draftsKey: row.drafts_key};
  };

  const listDeleteOperations = async gameId => {
    const childOperations = await Promise.all(
      CHILD_TABLES.map(async table => {
        const ids = await database.queryIds(table, Q.where('game_id', gameId));
        return ids.map(id => ['destroyPermanently', table, id]);
      }),
    );
    return [['destroyPermanently', 'games', gameId], ...childOperations.flat()];
  };

  // Nothing reads a key that no game row names, so a failed removal loses only space.
  const removeUnusedKeys = keys =>
    Promise.allSettled(keys.map(key => keyValueStore.removeItem(key)));

  return {
    /** One page of Home: the `limit` summaries that follow `afterListKey`. */
    listSummaries: ({afterListKey, limit}) =>
      querySummaries(
        ...(afterListKey ? [Q.where('list_key', Q.lt(afterListKey))] : []),
        Q.sortBy('list_key', Q.desc),
        Q.take(limit),
      ),

    listAllSummaries: () => querySummaries(),

    listSeriesSummaries: seriesId =>
      querySummaries(Q.where('series_id', seriesId)),

    /** Returns null if no such game is stored. */
    readGame: async gameId => (await readSnapshot(gameId))?.game ?? null,

    /** As readGame, and keeps the snapshot that saveGame compares with until releaseGame. */
    loadGame: async gameId => {
      const snapshot = await readSnapshot(gameId);
      if (snapshot) {
        snapshots.set(gameId, snapshot);
      }
      return snapshot?.game ?? null;
    },

    releaseGame: gameId => snapshots.delete(gameId),

    /** Writes what differs from the last successful save. */
    saveGame: async (game, isRunning = false) => {
      const saved = snapshots.get(game.id);
      const draftsKey =
        saved?.draftsKey ?? createDraftsKey(game.id, game.createdAt);
      const current = {game, isRunning, draftsKey};
      if (isSameSnapshot(saved, current)) {
        return;
      }
      // Drafts go first, so that a stored round always has drafts to return to on Undo.
      if (game.drafts !== saved?.game.drafts && hasDrafts(game)) {
        await database.connect();
        await keyValueStore.setItem(draftsKey, JSON.stringify(game.drafts));
      }
      await database.writeBatch(diffSnapshots(saved, current));
      snapshots.set(game.id, current);
    },

    deleteGame: async gameId => {
      await database.writeBatch(await listDeleteOperations(gameId));
      snapshots.delete(gameId);
      const keyPrefix = createDraftsKey(gameId, '');
      const draftsKeys = (await keyValueStore.getAllKeys()).filter(key =>
        key.startsWith(keyPrefix),
      );
      await Promise.all(draftsKeys.map(key => keyValueStore.removeItem(key)));
    },

    /**
     * Adds or replaces `games` atomically. Their drafts are written under new
     * keys, which take effect only when the database batch commits.
     */
    replaceGames: async (games, onProgress) => {
      const storedRows = await database.queryRows('games');
      const draftsKeysById = new Map(
        storedRows.map(row => [row.id, row.drafts_key]),
      );
      const replacedIds = games
        .map(({id}) => id)
        .filter(id => draftsKeysById.has(id));
      const deletions = await Promise.all(
        replacedIds.map(listDeleteOperations),
      );
      const incoming = games.map(game => ({
        game,
        isRunning: false,
        draftsKey: createDraftsKey(game.id, game.updatedAt),
      }));
      const draftEntries = incoming
        .filter(({game}) => hasDrafts(game))
        .map(({game, draftsKey}) => [draftsKey, JSON.stringify(game.drafts)]);
      try {
        if (draftEntries.length > 0) {
          await keyValueStore.setMany(Object.fromEntries(draftEntries));
        }
        const insertions = incoming.map(snapshot =>
          diffSnapshots(undefined, snapshot),
        );
        await database.writeBatch(
          [...deletions, ...insertions].flat(),
          onProgress,
        );
      } catch (error) {
        await removeUnusedKeys(draftEntries.map(([key]) => key));
        throw error;
      }
      await removeUnusedKeys(replacedIds.map(id => draftsKeysById.get(id)));
      incoming
        .filter(({game}) => snapshots.has(game.id))
        .forEach(snapshot => snapshots.set(snapshot.game.id, snapshot));
    },
  };
};
