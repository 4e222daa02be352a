import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useId} from 'react';
import {View} from 'react-native';
import {useBackHandler} from 'common/contexts';
import {convertInsetsToPadding} from 'common/Screen/Screen';
import {SheetContext} from 'common/Sheet/SheetContext';
import useServices from 'hooks/useServices';
import {useTheme} from 'theme/ThemeContext';
import styles from '../styles';

/** A sheet beside the live board. Unlike a modal it does not hold the focus. */
const Dock = ({Content, frame, insets, onClose}) => {
  const {colors} = useTheme();
  const {keyboard} = useServices();
  const titleId = useId();
  useBackHandler(true, onClose);
  useFocusEffect(
    useCallback(
      () => keyboard?.addShortcuts({escape: onClose}),
      [keyboard, onClose],
    ),
  );
  return (
    <View
      testID="dock"
      role="region"
      aria-labelledby={titleId}
      style={[
        styles.region,
        frame,
        convertInsetsToPadding(insets),
        {backgroundColor: colors.card},
      ]}>
      <SheetContext
        value={{
          closeSheet: onClose,
          titleId,
          width: frame.width - insets.right,
          height: frame.height,
          isDocked: true,
        }}>
        <Content />
      </SheetContext>
    </View>
  );
};

export default Dock;
