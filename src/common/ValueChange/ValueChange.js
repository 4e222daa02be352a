import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';

// The arrow is an icon because Poppins has no such glyph.
const ValueChange = ({oldText, newText, variant = 'strong', testID}) => {
  const {t} = useTranslation();
  return (
    <View testID={testID} style={layout.tightRow}>
      <AppText tone="mutedInk">{oldText}</AppText>
      {newText !== null && (
        <>
          <Icon
            name="arrow-right"
            size={14}
            tone="mutedInk"
            label={t('common.becomes')}
          />
          <AppText variant={variant}>{newText}</AppText>
        </>
      )}
    </View>
  );
};

export default ValueChange;
