import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Card from 'common/Card/Card';
import layout from 'common/layout';
import Logo from 'common/Logo/Logo';
import TitledText from './TitledText';

const AboutCard = ({version}) => {
  const {t} = useTranslation();
  return (
    <Card testID="about" isPadded>
      <View style={layout.row}>
        <Logo size={40} />
        <View style={layout.fill}>
          <AppText variant="strong">{t('appName')}</AppText>
          <AppText variant="caption" tone="mutedInk">
            {t('about.version', {version})}
          </AppText>
        </View>
      </View>
      {['privacy', 'independence', 'credits'].map(key => (
        <TitledText key={key} textKey={`about.${key}`} />
      ))}
    </Card>
  );
};

export default AboutCard;
