import {StyleSheet, View} from 'react-native';
import {useTheme} from 'theme/ThemeContext';

/** `progress` is from 0 to 1. Without `label` the bar is decorative. */
const ProgressBar = ({progress, label, color, trackColor, style}) => {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuenow': percent,
  };
  return (
    <View
      {...accessibilityProps}
      style={[
        styles.track,
        {backgroundColor: trackColor ?? colors.well},
        style,
      ]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: color ?? colors.accent},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: {height: '100%', borderRadius: 3},
});

export default ProgressBar;
