import {editPlayer, switchMode} from 'components/NewGame/formEdits';
import {buildForm} from '../support/GameSession';

const listNames = form => form.players.map(player => player.name);

test('taking another seat’s colour swaps the two', () => {
  const form = buildForm();
  const [first, second] = form.players.map(player => player.color);
  expect(
    editPlayer(form, 0, {color: second}).players.map(player => player.color),
  ).toEqual([second, first]);
});

test('switching to a smaller mode drops only unnamed players', () => {
  const form = buildForm({names: ['A', 'B', 'C', 'D', '', 'F']});
  expect(listNames(switchMode(form, 'duel', undefined, true))).toEqual([
    'A',
    'B',
    'C',
    'D',
    'F',
  ]);
});

test('switching mode loads that mode’s last setup', () => {
  const lastSetup = buildForm({
    mode: 'flip',
    names: ['X', 'Y', 'Z'],
    target: '300',
  });
  expect(switchMode(buildForm(), 'flip', lastSetup, false)).toMatchObject(
    lastSetup,
  );
});

test('names just typed take precedence over the last setup', () => {
  const lastSetup = buildForm({mode: 'flip', names: ['X', 'Y', 'Z']});
  expect(
    listNames(
      switchMode(buildForm({names: ['A', 'B']}), 'flip', lastSetup, true),
    ),
  ).toEqual(['A', 'B']);
});
