import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';

const TitledText = ({textKey}) => {
  const {t} = useTranslation();
  return (
    <View accessible>
      <AppText variant="strong">{t(`${textKey}.title`)}</AppText>
      <AppText variant="caption" tone="mutedInk">
        {t(`${textKey}.text`)}
      </AppText>
    </View>
  );
};

export default TitledText;
