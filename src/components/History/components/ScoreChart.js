import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Text as SvgText,
} from 'react-native-svg';
import AppText from 'common/AppText/AppText';
import {getMarkColor} from 'common/ColorDot/ColorDot';
import useGame from 'hooks/useGame';
import {formatValue} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {buildChart} from 'rules/scoreSheet';
import {FONTS} from 'theme/metrics';
import {useTheme} from 'theme/ThemeContext';
import {listTicks, spreadLabels} from '../chartScale';
import useStyles from '../styles';

const HEIGHT = 260;
const PLOT_TOP = 12;
const PLOT_BOTTOM = HEIGHT - 24;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 7.5;
const LABEL_SPACING = 15;
const LABEL_MAX_LENGTH = 9;

const shortenName = name => {
  const characters = [...name];
  return characters.length > LABEL_MAX_LENGTH
    ? `${characters.slice(0, LABEL_MAX_LENGTH - 1).join('')}…`
    : name;
};

const measureLabels = labels =>
  Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH;

const ScoreChart = ({width}) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const game = useGame();
  const {unit, points} = buildChart(game);
  if (points.length < 2) {
    return (
      <AppText tone="mutedInk" style={styles.note}>
        {t('chart.empty')}
      </AppText>
    );
  }

  const {step: lastStep, totals: finalTotals} = points.at(-1);
  const names = game.players.map(player => getPlayerName(t, player));
  const allTotals = points.flatMap(point => point.totals);
  const valueTicks = listTicks(
    Math.min(...allTotals),
    Math.max(...allTotals),
    5,
  );
  const stepTicks = listTicks(0, lastStep, 6).filter(
    step => step > 0 && step <= lastStep,
  );
  const left = measureLabels(valueTicks.map(formatValue)) + 8;
  const right = width - measureLabels(names.map(shortenName)) - 20;
  const getX = step => left + ((right - left) * step) / lastStep;
  const getY = value =>
    PLOT_BOTTOM -
    ((PLOT_BOTTOM - PLOT_TOP) * (value - valueTicks[0])) /
      (valueTicks.at(-1) - valueTicks[0]);
  const labels = spreadLabels(
    finalTotals.map((total, seat) => ({seat, y: getY(total)})),
    LABEL_SPACING,
    PLOT_BOTTOM,
  );
  const axisText = {
    fill: theme.colors.mutedInk,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZE,
  };
  const totalsText = names
    .map((name, seat) => `${name} ${formatValue(finalTotals[seat])}`)
    .join(', ');

  return (
    <View
      testID="score-chart"
      accessible
      role="img"
      aria-label={t('chart.label', {totals: totalsText})}>
      <Svg width={width} height={HEIGHT}>
        {valueTicks.map(value => (
          <G key={value}>
            <Line
              x1={left}
              x2={right}
              y1={getY(value)}
              y2={getY(value)}
              stroke={theme.colors.line}
            />
            <SvgText {...axisText} x={0} y={getY(value) + 4}>
              {formatValue(value)}
            </SvgText>
          </G>
        ))}
        {stepTicks.map(step => (
          <SvgText
            key={step}
            {...axisText}
            x={getX(step)}
            y={HEIGHT - 6}
            textAnchor="middle">
            {step}
          </SvgText>
        ))}
        {labels.map(({seat, y}) => {
          const color = getMarkColor(theme, game.players[seat].color);
          return (
            <G key={seat}>
              <Polyline
                points={points
                  .map(
                    ({step, totals}) => `${getX(step)},${getY(totals[seat])}`,
                  )
                  .join(' ')}
                fill="none"
                stroke={color}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Circle cx={right + 9} cy={y} r={3.5} fill={color} />
              <SvgText
                x={right + 16}
                y={y + 4}
                fill={theme.colors.ink}
                fontFamily={FONTS.semibold}
                fontSize={FONT_SIZE}>
                {shortenName(names[seat])}
              </SvgText>
            </G>
          );
        })}
      </Svg>
      <AppText variant="caption" tone="mutedInk" isCentered>
        {t(`chart.units.${unit}`)}
      </AppText>
    </View>
  );
};

export default ScoreChart;
