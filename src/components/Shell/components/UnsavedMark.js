import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import {selectHasSaveFailed} from 'store/selectors';
import styles from '../styles';

const UnsavedMark = () => {
  const {t} = useTranslation();
  if (!useSelector(selectHasSaveFailed)) {
    return null;
  }
  return (
    <View testID="not-saved" style={styles.unsavedMark}>
      <Icon name="content-save-off-outline" size={16} tone="loss" />
      <AppText
        variant="caption"
        tone="loss"
        allowFontScaling={false}
        style={styles.unsavedText}>
        {t('storage.notSaved')}
      </AppText>
    </View>
  );
};

export default UnsavedMark;
