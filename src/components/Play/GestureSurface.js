import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PressableContext} from 'common/contexts';
import MultiTouchPressable from 'common/PressArea/MultiTouchPressable';

/** An area where every touch goes through Gesture Handler. web/inputEvents.js finds it by its id. */
const GestureSurface = ({name, style, children}) => (
  <PressableContext value={MultiTouchPressable}>
    <GestureHandlerRootView id={`gesture-surface-${name}`} style={style}>
      {children}
    </GestureHandlerRootView>
  </PressableContext>
);

export default GestureSurface;
