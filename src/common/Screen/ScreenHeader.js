import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import {useBackHandler} from 'common/contexts';
import layout from 'common/layout';
import Logo from 'common/Logo/Logo';
import useStyles from './styles';

/** Without `onBack` this is the app's own header, with the logo. */
const ScreenHeader = ({title, onBack, style, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  useBackHandler(Boolean(onBack), onBack);
  return (
    <View style={[styles.header, !onBack && styles.rootHeader, style]}>
      {onBack ? (
        <IconButton
          testID="back"
          icon="chevron-left"
          size={28}
          label={t('common.back')}
          onPress={onBack}
        />
      ) : (
        <Logo size={34} />
      )}
      <AppText
        role="heading"
        aria-level={1}
        variant={onBack ? 'heading' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={onBack ? 1.2 : 1}
        style={[layout.fill, !onBack && styles.rootTitle]}>
        {title}
      </AppText>
      {children}
    </View>
  );
};

export default ScreenHeader;
