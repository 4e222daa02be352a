import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from 'common/layout';
import SheetContent from 'common/Sheet/SheetContent';
import useServices from 'hooks/useServices';
import TitledText from './TitledText';

const GESTURE_KEYS = [
  'tap',
  'swipe',
  'number',
  'twoFingers',
  'longPress',
  'dice',
  'order',
];

const GestureGuide = () => {
  const {t} = useTranslation();
  const {keyboard} = useServices();
  return (
    <SheetContent testID="gesture-guide" title={t('guide.title')}>
      <View tabIndex={0} style={layout.stack}>
        {GESTURE_KEYS.map(key => (
          <TitledText key={key} textKey={`guide.${key}`} />
        ))}
        {keyboard && <TitledText textKey="guide.keyboard" />}
      </View>
    </SheetContent>
  );
};

export default GestureGuide;
