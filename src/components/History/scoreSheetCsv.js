import Papa from 'papaparse';
import {getPlayerName} from 'localization/gameText';
import {buildScoreSheet, listStartScores} from 'rules/scoreSheet';
import {getScore} from 'rules/standings';

// Without a byte-order mark, Excel reads UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

export const createScoreSheetFile = (t, game) => {
  const startScores = listStartScores(game);
  const rows = [
    [
      t('scoreSheet.round'),
      ...game.players.map(player => getPlayerName(t, player)),
    ],
    ...(startScores.some(score => score !== 0)
      ? [[t('scoreSheet.start'), ...startScores]]
      : []),
    ...buildScoreSheet(game).map(({round, scores}) => [round, ...scores]),
    [
      t('scoreSheet.total'),
      ...game.players.map(player => getScore(game, player)),
    ],
  ];
  return {
    fileName: `pipkeep-${game.mode}-${game.createdAt.slice(0, 10)}.csv`,
    mimeType: 'text/csv',
    // Only strings are escaped, so a negative score stays a number.
    text:
      BYTE_ORDER_MARK +
      Papa.unparse(rows, {
        delimiter: t('scoreSheet.csvDelimiter'),
        escapeFormulae: FORMULA_START,
      }),
  };
};
