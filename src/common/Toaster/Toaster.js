import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import AppText from 'common/AppText/AppText';
import {useIsMotionEnabled} from 'common/contexts';
import layout from 'common/layout';
import {HEADER_HEIGHT} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

const VISIBILITY_MS = 5000;
const INSTANT_ANIMATION = {type: 'timing', duration: 0};

const ToastMessage = ({text}) => {
  const styles = useStyles();
  return (
    <View testID="toast" role="alert" style={styles.toast}>
      <AppText variant="label" tone="card" isCentered>
        {text}
      </AppText>
    </View>
  );
};

const TOAST_TYPES = {
  message: ({text1, isVisible}) =>
    isVisible ? <ToastMessage text={text1} /> : null,
};

export const showToast = text =>
  Toast.show({text1: text, visibilityTime: VISIBILITY_MS});

// The overlay ignores touches, so a toast never takes a tap from the board.
const Toaster = () => {
  const insets = useSafeAreaInsets();
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <View style={layout.overlay}>
      <Toast
        type="message"
        config={TOAST_TYPES}
        topOffset={insets.top + HEADER_HEIGHT}
        swipeable={false}
        animationConfig={isMotionEnabled ? undefined : INSTANT_ANIMATION}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors, radius}) => ({
  toast: {
    maxWidth: 420,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));

export default Toaster;
