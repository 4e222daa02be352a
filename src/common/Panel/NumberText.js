import {Text} from 'react-native';
import {weakMapMemoize} from 'reselect';
import {addAlpha} from 'theme/colorMath';
import {useTheme} from 'theme/ThemeContext';
import {getLineHeight, getTrimMargins} from './numberSize';
import styles from './styles';

const getNumberStyle = weakMapMemoize(
  ({numberFont, panel}, fontSize, color) => [
    styles.number,
    {
      fontFamily: numberFont,
      fontSize,
      lineHeight: getLineHeight(numberFont, fontSize),
      color,
      ...getTrimMargins(numberFont, fontSize),
      ...(panel.hasGlow && {
        textShadowColor: addAlpha(color, 0.7),
        textShadowOffset: {width: 0, height: 0},
        textShadowRadius: fontSize / 7,
      }),
    },
  ],
);

/** Digits in the theme's number font, with no space above or below them. */
const NumberText = ({fontSize, color, testID, children}) => (
  <Text
    testID={testID}
    allowFontScaling={false}
    style={getNumberStyle(useTheme(), fontSize, color)}>
    {children}
  </Text>
);

export default NumberText;
