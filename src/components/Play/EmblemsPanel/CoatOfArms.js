import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from 'common/layout';
import Picture from 'common/Picture/Picture';

/** The charge of each seat. */
export const CHARGES = [
  'lily',
  'tower',
  'oak',
  'sun',
  'crown',
  'anchor',
  'rose',
  'unicorn',
  'key',
  'fish',
  'swords',
  'crescent',
];

const CoatOfArms = ({seat, size, fieldColor, chargeColor}) => {
  const {t} = useTranslation();
  const charge = CHARGES[seat];
  return (
    <View
      role="img"
      aria-label={t('emblems.arms', {charge: t(`symbols.${charge}`)})}>
      <Picture name="shield" size={size} color={fieldColor} />
      <View style={layout.overlay}>
        <Picture name="shieldBorder" size={size} color={chargeColor} />
      </View>
      <View
        style={[layout.overlay, layout.center, {paddingBottom: size * 0.08}]}>
        <Picture name={charge} size={size * 0.48} color={chargeColor} />
      </View>
    </View>
  );
};

export default memo(CoatOfArms);
