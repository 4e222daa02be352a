import {rollDie} from 'rules/dice';
import GameSession from '../support/GameSession';

test('every die splits the bytes it accepts evenly over 1..sides', () => {
  for (let sides = 2; sides <= 100; sides++) {
    const counts = Array(sides).fill(0);
    for (let byte = 0; byte < 256; byte++) {
      const getRandomByte = jest
        .fn()
        .mockReturnValueOnce(byte)
        .mockReturnValue(0);
      const result = rollDie(sides, getRandomByte);
      if (getRandomByte.mock.calls.length === 1) {
        counts[result - 1] += 1;
      }
    }
    expect(counts).toEqual(Array(sides).fill(Math.floor(256 / sides)));
  }
});

test('a game keeps its last 20 rolls', () => {
  const session = new GameSession();
  for (let result = 1; result <= 25; result++) {
    session.runCommand('recordRoll', {sides: 100, results: [result]});
  }
  expect(session.game.rolls).toHaveLength(20);
  expect(session.game.rolls[0].results).toEqual([6]);
});

describe('Throne dice', () => {
  const rollFace = (session, face) =>
    session.runCommand('recordPlayerRoll', {
      seat: 0,
      faces: Array(5).fill(face),
    });
  const createSessionWithHold = () =>
    rollFace(new GameSession({mode: 'throne'}), 6).runCommand('toggleDieHold', {
      seat: 0,
      dieIndex: 1,
    });

  test('a roll skips held dice', () => {
    const {game} = rollFace(createSessionWithHold(), 2);
    expect(game.players[0].dice.map(die => die.face)).toEqual([2, 6, 2, 2, 2]);
  });

  test('a fourth roll is counted, not blocked', () => {
    const session = new GameSession({mode: 'throne'});
    [1, 2, 3, 4].forEach(face => rollFace(session, face));
    expect(session.game.players[0]).toMatchObject({
      rollCount: 4,
      dice: Array(5).fill({face: 4}),
    });
  });

  test('Next turn clears holds and the roll count', () => {
    const {game} = createSessionWithHold().runCommand('advanceTurn');
    expect(game.players[0]).toMatchObject({
      rollCount: 0,
      dice: Array(5).fill({held: false}),
    });
  });
});
