import {useId, useMemo} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useIsMotionEnabled} from 'common/contexts';
import {convertInsetsToPadding} from 'common/Screen/Screen';
import Toaster from 'common/Toaster/Toaster';
import {DOUBLE_TAP_MS} from 'theme/metrics';
import {SheetContext} from './SheetContext';
import {computeSheetLayout} from './sheetLayout';
import useStyles from './styles';

const TRANSITION_MS = 170;
// react-native-modal treats a duration of 0 as 1000 ms.
const INSTANT_MS = 1;

// Without motion the closing modal is invisible, but still absorbs a second tap.
const HIDDEN_AT_ONCE = {from: {opacity: 0}, to: {opacity: 0}};

const ANIMATIONS_BY_EDGE = {
  top: ['slideInDown', 'slideOutUp'],
  right: ['slideInRight', 'slideOutRight'],
  bottom: ['slideInUp', 'slideOutDown'],
  left: ['slideInLeft', 'slideOutLeft'],
};

const SheetModal = ({isVisible, rotation, onClose, children}) => {
  const styles = useStyles();
  const titleId = useId();
  const frame = useSafeAreaFrame();
  const isMotionEnabled = useIsMotionEnabled();
  const {stage, isSide, edge, width, height, insets} = computeSheetLayout(
    frame,
    useSafeAreaInsets(),
    rotation,
  );
  const transitionMs = isMotionEnabled ? TRANSITION_MS : INSTANT_MS;
  const [animationIn, animationOut] = ANIMATIONS_BY_EDGE[edge];
  const context = useMemo(
    () => ({closeSheet: onClose, titleId, width, height}),
    [onClose, titleId, width, height],
  );
  const size = {
    width: width + insets.left + insets.right,
    maxHeight: isSide ? '100%' : height + insets.bottom,
  };

  return (
    <Modal
      isVisible={isVisible}
      aria-labelledby={titleId}
      animationIn={animationIn}
      animationOut={isMotionEnabled ? animationOut : HIDDEN_AT_ONCE}
      animationInTiming={transitionMs}
      animationOutTiming={DOUBLE_TAP_MS}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={transitionMs}
      backdropOpacity={0.6}
      customBackdrop={
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
      }
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={() => onClose()}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={rotation === 0}
        style={[
          styles.stage,
          isSide && styles.sideStage,
          stage,
          {transform: [{rotate: `${rotation}deg`}]},
        ]}>
        {/* Android shows a modal in its own window, outside the app's gesture root. */}
        <GestureHandlerRootView
          onAccessibilityEscape={onClose}
          style={[
            isSide ? styles.sideSheet : styles.bottomSheet,
            size,
            convertInsetsToPadding(insets),
          ]}>
          <SheetContext value={context}>{children}</SheetContext>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      {/* A toast shows above a modal only from inside it. */}
      {isVisible && <Toaster />}
      {/* While the sheet slides out, a second tap must not repeat its action. */}
      {!isVisible && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Modal>
  );
};

export default SheetModal;
