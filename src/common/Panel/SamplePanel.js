import {View} from 'react-native';
import layout from 'common/layout';
import {formatValue} from 'localization/formatting';
import {getPanelColors} from 'theme/panelColors';
import {useTheme} from 'theme/ThemeContext';
import {fitNumber} from './numberSize';
import NumberText from './NumberText';
import PanelSurface from './PanelSurface';
import ValueEffect from './ValueEffect';

/** A panel that belongs to no game, for illustrations and theme previews. */
const SamplePanel = ({color, value, width, height, effectRef}) => {
  const theme = useTheme();
  const colors = getPanelColors(theme, color);
  const text = formatValue(value);
  const {fontSize} = fitNumber(
    theme.numberFont,
    Math.max(2, text.length),
    width * 0.66,
    height * 0.42,
  );
  const number = (
    <NumberText fontSize={fontSize} color={colors.numberInk}>
      {text}
    </NumberText>
  );
  return (
    <View style={[layout.center, {width, height}]}>
      <PanelSurface colors={colors} />
      {effectRef ? (
        <ValueEffect
          ref={effectRef}
          color={colors.numberInk}
          radius={width / 2}>
          {number}
        </ValueEffect>
      ) : (
        number
      )}
    </View>
  );
};

export default SamplePanel;
