import decks from 'assets/catalogs/decks.json';
import {getContrast} from 'theme/colorMath';
import {MOTIONS} from 'theme/motions';
import {getPanelColors} from 'theme/panelColors';
import {PLAYER_COLORS} from 'theme/playerColors';
import {THEMES} from 'theme/themes';

test('getContrast follows WCAG', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test.each([
  ['panel treatment', theme => theme.panel],
  ['backdrop', theme => theme.backdrop?.pattern],
  ['gain motion', theme => MOTIONS[theme.effects.gain.motion].slice()],
  ['loss motion', theme => MOTIONS[theme.effects.loss.motion].slice()],
])('each of the twelve themes has its own %s', (_name, getFeature) => {
  expect(
    new Set(THEMES.map(theme => JSON.stringify(getFeature(theme)))).size,
  ).toBe(12);
});

describe.each(THEMES)('$id', theme => {
  const {colors} = theme;
  const minContrast = theme.id === 'contrast' ? 7 : 4.5;
  const listWeakPairs = pairs =>
    pairs.filter(([text, surface]) => getContrast(text, surface) < minContrast);

  test(`panel text reaches ${minContrast}:1 with every player and deck colour`, () => {
    const pairs = [
      ...PLAYER_COLORS,
      ...decks.map(deck => deck.color),
      colors.idlePanel,
      colors.ink,
    ].flatMap(color => {
      const {ink, numberInk, background, well} = getPanelColors(theme, color);
      return [
        [ink, background],
        [ink, well],
        [numberInk, background],
        [numberInk, well],
      ];
    });
    expect(listWeakPairs(pairs)).toEqual([]);
  });

  test(`screen text reaches ${minContrast}:1`, () => {
    const pairs = [
      colors.ink,
      colors.mutedInk,
      colors.accentInk,
      colors.gain,
      colors.loss,
    ].flatMap(text =>
      [colors.ground, colors.card, colors.well].map(surface => [text, surface]),
    );
    expect(
      listWeakPairs([
        ...pairs,
        [colors.onAccent, colors.accent],
        [colors.onBar, colors.bar],
      ]),
    ).toEqual([]);
  });
});
