import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import {MODES, getMode} from 'rules/modes';
import useStyles from '../styles';

const ModeGrid = ({value, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {minPlayers: min, maxPlayers: max} = getMode(value);
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('setup.mode')}
        style={styles.modeGrid}>
        {MODES.map(({id, icon}) => {
          const tone = id === value ? 'card' : 'ink';
          return (
            <PressArea
              key={id}
              testID={`mode-${id}`}
              role="radio"
              isChecked={id === value}
              onPress={() => onChange(id)}
              style={[
                layout.center,
                styles.modeTile,
                id === value && styles.checkedModeTile,
              ]}>
              <Icon name={icon} size={28} tone={tone} />
              <AppText
                variant="label"
                tone={tone}
                numberOfLines={1}

                style={styles.modeName}>
                {t(`modes.${id}.name`)}
              </AppText>
            </PressArea>
          );
        })}
      </View>
      <AppText
        testID="mode-description"
        variant="caption"
        tone="mutedInk"
        style={styles.modeDescription}>
        {`${t(`modes.${value}.description`)} ${t('setup.playerRange', {min, max})}`}
      </AppText>
    </>
  );
};

export default ModeGrid;
