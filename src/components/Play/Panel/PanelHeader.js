import {View} from 'react-native';
import layout from 'common/layout';
import {usePanel} from './PanelContext';
import PanelMarks from './PanelMarks';
import PanelText from './PanelText';
import useStyles from './styles';

/** `isOverlay` lets touches through to a counter beneath the header. `children` trail the marks. */
const PanelHeader = ({
  metrics,
  height = metrics.headerHeight,
  subtitle,
  activeText,
  isOverlay,
  children,
}) => {
  const {name} = usePanel();
  const styles = useStyles();
  const {textSize, padding} = metrics;
  return (
    <View
      style={[
        styles.header,
        isOverlay && styles.overlayHeader,
        {height, paddingHorizontal: padding + 2},
      ]}>
      <PanelText size={textSize} style={layout.fill}>
        {name}
        {subtitle && (
          <PanelText
            size={textSize}
            isRegular
            numberOfLines={undefined}>{` · ${subtitle}`}</PanelText>
        )}
      </PanelText>
      <PanelMarks size={textSize} activeText={activeText} />
      {children}
    </View>
  );
};

export default PanelHeader;
