import DataError from './DataError';
import {sanitizePreferences} from './preferences';
import {parseStoredGame} from './storedGame';

const BACKUP_FORMAT = 'pipkeep-backup';
const BACKUP_VERSION = 1;
const BACKUP_MAX_MEGABYTES = 100;
const FORMAT_PROBE_LENGTH = 200;

export const assertBackupSize = byteCount => {
  if (byteCount > BACKUP_MAX_MEGABYTES * 1e6) {
    throw new DataError(
      'tooLarge',
      `Backup exceeds the size limit: byteCount=${byteCount}`,
      {
        max: BACKUP_MAX_MEGABYTES,
      },
    );
  }
};

// The session record names the game open on this device, so it is not portable.
const omitSession = ({session: _session, ...preferences}) => preferences;

export const serializeBackup = ({games, preferences, exportedAt}) =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    preferences: omitSession(preferences),
    games,
  });

const parseJson = text => {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new DataError('empty', 'Backup text is empty');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    const hasHeader = json
      .slice(0, FORMAT_PROBE_LENGTH)
      .includes(BACKUP_FORMAT);
    throw new DataError(
      hasHeader ? 'malformed' : 'notBackup',
      `Backup is not valid JSON: ${error.message}`,
    );
  }
};

const countEntries = records =>
  Object.values(records).flatMap(record => Object.keys(record ?? {})).length;

// Unlike stored preferences, a backup's are not repaired, because Restore is all or nothing.
const parsePreferences = records => {
  const preferences = sanitizePreferences(records);
  if (countEntries(preferences) !== countEntries(records)) {
    throw new DataError(
      'malformed',
      'Backup has an invalid entry in preferences',
    );
  }
  return omitSession(preferences);
};

/** Checks the envelope. Each of the returned `games` still needs parseBackupGame. */
export const parseBackup = text => {
  const data = parseJson(text);
  if (data?.format !== BACKUP_FORMAT) {
    throw new DataError('notBackup', `Backup format is not ${BACKUP_FORMAT}`);
  }
  if (Number.isInteger(data.version) && data.version > BACKUP_VERSION) {
    throw new DataError('newer', `Unsupported backup: version=${data.version}`);
  }
  if (data.version !== BACKUP_VERSION || !Array.isArray(data.games)) {
    throw new DataError(
      'malformed',
      'Backup lacks a valid version or games field',
    );
  }
  return {
    games: data.games,
    preferences: parsePreferences(data.preferences ?? {}),
  };
};

export const parseBackupGame = (data, index) => {
  try {
    return parseStoredGame(data);
  } catch (error) {
    throw new DataError(
      error.code ?? 'damaged',
      `games[${index}]: ${error.message}`,
      {number: index + 1},
    );
  }
};

/** A backup game is written only if its updatedAt is later than that of every other copy. */
export const planRestore = (backupGames, localSummaries) => {
  const localUpdatedAt = new Map(
    localSummaries.map(({id, updatedAt}) => [id, updatedAt]),
  );
  const gamesById = new Map();
  for (const game of backupGames) {
    const newestUpdatedAt =
      gamesById.get(game.id)?.updatedAt ?? localUpdatedAt.get(game.id) ?? '';
    if (game.updatedAt > newestUpdatedAt) {
      gamesById.set(game.id, game);
    }
  }
  const games = [...gamesById.values()];
  const updatedCount = games.filter(({id}) => localUpdatedAt.has(id)).length;
  return {
    games,
    counts: {
      addedCount: games.length - updatedCount,
      updatedCount,
      keptCount: backupGames.length - games.length,
    },
  };
};
