import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import PanelSurface from 'common/Panel/PanelSurface';
import {useTheme} from 'theme/ThemeContext';
import useStyles from './styles';

export const getTailHeight = ({height}) =>
  Math.round(Math.min(36, height * 0.11));

/** The theme's panel with a pointed tail. */
const BannerSurface = ({colors, frame}) => {
  const {panel} = useTheme();
  const styles = useStyles();
  const {width} = frame;
  const tailHeight = getTailHeight(frame);
  const inset = panel.borderWidth / 2;
  return (
    <>
      {/* One pixel of overlap hides the seam between the two parts. */}
      <PanelSurface colors={colors} bottomInset={tailHeight - 1} />
      <View aria-hidden style={styles.bannerTail}>
        <Svg width={width} height={tailHeight}>
          <Path
            d={`M${inset} 0v1L${width / 2} ${tailHeight - inset}L${width - inset} 1V0`}
            fill={colors.background}
            stroke={panel.borderColor ?? colors.trim}
            strokeWidth={panel.borderWidth}
          />
        </Svg>
      </View>
    </>
  );
};

export default BannerSurface;
