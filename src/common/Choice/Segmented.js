import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import PressArea from 'common/PressArea/PressArea';
import useStyles from './styles';

/** `choices` are {id, title, testID}. */
const Segmented = ({label, choices, value, onChange, isTabList}) => {
  const styles = useStyles();
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.segments}>
      {choices.map(({id, title, testID}) => (
        <PressArea
          key={id}
          testID={testID}
          {...(isTabList
            ? {role: 'tab', isSelected: id === value}
            : {role: 'radio', isChecked: id === value})}
          onPress={() => onChange(id)}
          style={styles.segment}>
          <View
            style={[
              styles.segmentFace,
              id === value && styles.selectedSegmentFace,
            ]}>
            <AppText
              variant={choices.length > 2 ? 'label' : 'strong'}
              maxFontSizeMultiplier={1.25}
              isCentered>
              {title}
            </AppText>
          </View>
        </PressArea>
      ))}
    </View>
  );
};

export default Segmented;
