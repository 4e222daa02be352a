import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, View, useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import {getMarkColor} from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import useGame from 'hooks/useGame';
import {getPlayerName} from 'localization/gameText';
import {buildScoreSheet, listStartScores} from 'rules/scoreSheet';
import {getScore} from 'rules/standings';
import {exportFile} from 'store/actions';
import {SHORT_WINDOW_HEIGHT} from 'theme/metrics';
import {useTheme} from 'theme/ThemeContext';
import {createScoreSheetFile} from '../scoreSheetCsv';
import useStyles, {LABEL_COLUMN_WIDTH} from '../styles';
import ScoreRow from './ScoreRow';

const COLUMN_MIN_WIDTH = 51;
const DIGIT_WIDTH = 12;

/** With `onCorrect`, pressing a round's cell calls it with {seat, round, score}. */
const ScoreSheet = ({width, onCorrect}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const theme = useTheme();
  const styles = useStyles();
  const {fontScale, height} = useWindowDimensions();
  const isWindowShort = height < SHORT_WINDOW_HEIGHT;
  const game = useGame();
  const rows = buildScoreSheet(game);
  const names = game.players.map(player => getPlayerName(t, player));
  const startScores = listStartScores(game);
  const totals = game.players.map(player => getScore(game, player));
  const columnWidth = Math.max(
    COLUMN_MIN_WIDTH,
    ...totals.map(total => String(total).length * DIGIT_WIDTH),
  );
  const tableWidth = Math.max(
    width,
    LABEL_COLUMN_WIDTH + names.length * columnWidth * fontScale,
  );
  const hintKey =
    rows.length === 0 ? 'scoreSheet.empty' : onCorrect && 'scoreSheet.hint';

  const footer = (
    <View style={[layout.row, styles.listButton, {width}]}>
      <AppText
        variant="caption"
        tone="mutedInk"
        numberOfLines={2}
        style={layout.fill}>
        {hintKey && t(hintKey)}
      </AppText>
      <Button
        testID="export-csv"
        variant="secondary"
        icon="tray-arrow-down"
        title={t('scoreSheet.csv')}
        label={t('scoreSheet.export')}
        onPress={() => dispatch(exportFile(createScoreSheetFile(t, game)))}
      />
    </View>
  );

  return (
    <View style={layout.fill}>
      <ScrollView horizontal tabIndex={0}>
        <View testID="score-sheet" style={{width: tableWidth}}>
          <View style={styles.sheetHeader}>
            <AppText
              variant="caption"
              tone="mutedInk"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.labelCell}>
              {t('scoreSheet.round')}
            </AppText>
            {game.players.map(({seat, color}) => (
              <View
                key={seat}
                style={[
                  styles.nameCell,
                  {borderColor: getMarkColor(theme, color)},
                ]}>
                <AppText
                  variant="label"
                  numberOfLines={names[seat].includes(' ') ? 2 : 1}
                  isCentered>
                  {names[seat]}
                </AppText>
              </View>
            ))}
          </View>
          <FlatList
            tabIndex={0}
            data={rows}
            keyExtractor={row => String(row.round)}
            renderItem={({item}) => (
              <ScoreRow
                label={item.round}
                names={names}
                {...item}
                onCorrect={onCorrect}
              />
            )}
            ListHeaderComponent={
              startScores.some(score => score !== 0) ? (
                <ScoreRow label={t('scoreSheet.start')} scores={startScores} />
              ) : null
            }
            ListFooterComponent={isWindowShort ? footer : null}
            windowSize={5}
          />
          <ScoreRow
            testID="score-sheet-total"
            label={t('scoreSheet.total')}
            scores={totals}
            isTotal
          />
        </View>
      </ScrollView>
      {!isWindowShort && footer}
    </View>
  );
};

export default ScoreSheet;
