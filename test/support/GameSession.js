import characters from 'assets/catalogs/characters.json';
import decks from 'assets/catalogs/decks.json';
import {applyCommand} from 'rules/commands';
import {createGame} from 'rules/game';
import {getMode} from 'rules/modes';
import {parseSetup} from 'rules/setup';
import {getScore} from 'rules/standings';
import {convertToStoredGame} from 'rules/storedGame';
import {applyDeadlines} from 'rules/time';
import {PLAYER_COLORS} from 'theme/playerColors';

const START_EPOCH_MS = Date.UTC(2027, 0, 1, 20);

export const CATALOGS = {characters, decks};

export const buildForm = ({
  mode = 'standard',
  names = [],
  playerCount = names.length || 2,
  profiles,
  playerValues = [],
  ...values
} = {}) => ({
  mode,
  values,
  players: Array.from({length: playerCount}, (_, seat) => ({
    name: names[seat] ?? '',
    color: PLAYER_COLORS[seat],
    profile:
      profiles?.[seat] ?? CATALOGS[getMode(mode).catalog]?.[seat] ?? null,
    values: playerValues[seat] ?? {},
  })),
});

/** Plays a game through the rules on a virtual clock. Methods that change it return the session. */
export default class GameSession {
  monotonicMs = 0;

  /** Takes buildForm's parameters, and the game's `id`. */
  constructor({id = 'game-1', ...formParameters} = {}) {
    this.game = createGame(
      parseSetup(buildForm(formParameters)).setup,
      id,
      this.getTime(),
    );
    [this.scoreKey] = getMode(this.game.mode).scoreKeys;
  }

  getTime() {
    return {
      at: new Date(START_EPOCH_MS + this.monotonicMs).toISOString(),
      monotonicMs: this.monotonicMs,
    };
  }

  advanceTime(durationMs) {
    this.monotonicMs += durationMs;
    this.game = applyDeadlines(this.game, this.getTime());
    return this;
  }

  runCommand(name, payload = {}) {
    this.game = applyCommand(this.game, name, payload, this.getTime());
    return this;
  }

  /** Taps the upper half `count` times, or the lower half if `count` is negative. */
  tapCounter(seat, count = 1, key = this.scoreKey) {
    for (let index = 0; index < Math.abs(count); index++) {
      this.runCommand('stepCounter', {
        seat,
        key,
        kind: 'tap',
        stepCount: Math.sign(count),
      });
    }
    return this;
  }

  changeCounter(seat, kind, amount, key = this.scoreKey) {
    return this.runCommand('changeCounters', {
      requests: [{seat, key, kind, amount}],
    });
  }

  setScores(...scores) {
    scores.forEach((score, seat) => this.changeCounter(seat, 'set', score));
    return this;
  }

  playRound(...values) {
    values.forEach((value, seat) => this.runCommand('setDraft', {seat, value}));
    return this.runCommand('confirmRound');
  }

  playMove(durationMs) {
    const seat = this.game.activePlayerIndex;
    this.monotonicMs += durationMs;
    return this.runCommand('pressClock', {seat});
  }

  listScores() {
    return this.game.players.map(player => getScore(this.game, player));
  }

  listClocks() {
    return this.getStoredGame().players.map(player => player.clock.remainingMs);
  }

  getStoredGame() {
    return convertToStoredGame(this.game, this.getTime());
  }
}
