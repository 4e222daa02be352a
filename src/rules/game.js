import {getMode} from './modes';

/** State that is never stored. */
export const INITIAL_TRANSIENT = {
  mergeWindows: {},
  clampCounts: {},
  // Monotonic timestamp at which the clock or turn timer last started.
  runningSince: null,
};

export const createPlayer = (game, seat, playerSetup) => {
  const mode = getMode(game.mode);
  const counters = mode.getCounters(game.options, playerSetup);
  const baseTimeMs = mode.getBaseTimeMs?.(game.options, playerSetup);
  return {
    seat,
    name: playerSetup.name,
    color: playerSetup.color,
    profile: playerSetup.profile,
    options: playerSetup.options,
    counters: Object.fromEntries(counters.map(({key, start}) => [key, start])),
    dice: Array.from({length: mode.diceCount}, (_, index) => ({
      face: index + 1,
      held: false,
    })),
    rollCount: 0,
    usesProfileColor: Boolean(playerSetup.profile?.color),
    clock: baseTimeMs
      ? {remainingMs: baseTimeMs, moveElapsedMs: 0, moveCount: 0}
      : null,
    finalRank: null,
  };
};

/** `setup` comes from parseSetup or createRematchSetup. */
export const createGame = (setup, id, time) => {
  const {title, target, timer, faceToFace, roundTable, ...options} =
    setup.options;
  const game = {
    id,
    seriesId: setup.seriesId ?? id,
    mode: setup.mode,
    title,
    createdAt: time.at,
    updatedAt: time.at,
    finishedAt: null,
    currentTurn: 1,
    currentRound: 1,
    activePlayerIndex: 0,
    turnOrder: setup.players.map((_, seat) => seat),
    faceToFace,
    roundTable,
    reversed: setup.reversed ?? false,
    targetScore: target ?? null,
    options,
    timerMs: timer ? 0 : null,
    dismissedEnding: null,
    events: [],
    rolls: [],
    drafts: {},
    transient: {
      ...INITIAL_TRANSIENT,
      runningSince: timer ? time.monotonicMs : null,
    },
  };
  const players = setup.players.map((player, seat) =>
    createPlayer(game, seat, player),
  );
  return {...game, players};
};

/** The inverse of the option handling in createGame. */
export const getSetupOptions = game => ({
  ...game.options,
  title: game.title,
  target: game.targetScore,
  timer: game.timerMs !== null,
  faceToFace: game.faceToFace,
  roundTable: game.roundTable,
});

export const createRematchSetup = game => ({
  mode: game.mode,
  seriesId: game.seriesId,
  reversed: game.reversed,
  options: getSetupOptions(game),
  players: game.players,
});

export const updatePlayer = (game, seat, changes) => ({
  ...game,
  players: game.players.map(player =>
    player.seat === seat ? {...player, ...changes} : player,
  ),
});

export const updateTransient = (game, changes) => ({
  ...game,
  transient: {...game.transient, ...changes},
});

/** updatedAt increases even when the device's date goes back, because Restore orders by it. */
export const markUpdated = (game, at) => ({
  ...game,
  updatedAt:
    at > game.updatedAt
      ? at
      : new Date(Date.parse(game.updatedAt) + 1).toISOString(),
});

export const canReverse = game =>
  game.players.length === 2 || game.players.length === 3;
