import {screen} from '@testing-library/react-native';
import * as PICTURES from 'assets/pictures';
import {SYMBOL_CHOICES} from 'components/Picker/components/FacesEditor';
import {CHARGES} from 'components/Play/EmblemsPanel/CoatOfArms';
import enSymbols from 'localization/enSymbols';
import frSymbols from 'localization/frSymbols';
import {CATALOGS} from '../support/GameSession';
import {
  findById,
  launchApp,
  performAccessibilityAction,
  tapGesture,
} from '../support/screenHarness';
import {installFakeTimers} from '../support/storeHarness';

installFakeTimers();

test.each([
  ['standard', 'counter-1-score', 'value-1-score', '1'],
  ['duel', 'chip-1--500', 'value-1-health', '7500'],
  ['rift', 'counter-1-hold', 'total-1', '1'],
  ['throne', 'counter-1-cp', 'value-1-cp', '3'],
  ['matchless', 'decrease-1-sidekick0', 'value-1-sidekick0', '6'],
  ['flip', 'next-turn', 'active-1', 'deals'],
  ['emblems', 'counter-1-token', 'value-1-token', '2'],
  ['blitz', 'clock-side-1', 'pause', 'Pause'],
])(
  'in %s, touching %s makes %s read %s',
  async (mode, touchedId, resultId, expected) => {
    await launchApp({mode});
    await tapGesture(touchedId);
    expect(findById(resultId)).toHaveTextContent(expected);
  },
);

test('a screen reader can reorder the Emblems strip', async () => {
  await launchApp({mode: 'emblems', playerCount: 3});
  await performAccessibilityAction('order-2', 'decrement');
  await tapGesture('next-turn');
  expect(screen.getByTestId('active-2')).toBeOnTheScreen();
});

describe('symbols', () => {
  const SYMBOL_GROUPS = [
    ...CATALOGS.characters.map(({faces}) => [...new Set(faces)]),
    SYMBOL_CHOICES,
    CHARGES,
  ];

  test('each has a picture and a name in both languages', () => {
    expect(
      SYMBOL_GROUPS.flat().filter(
        symbol => !(PICTURES[symbol] && enSymbols[symbol] && frSymbols[symbol]),
      ),
    ).toEqual([]);
  });

  test('no two that appear together share a picture', () => {
    expect(
      SYMBOL_GROUPS.filter(
        group =>
          new Set(group.map(symbol => PICTURES[symbol])).size < group.length,
      ),
    ).toEqual([]);
  });
});
