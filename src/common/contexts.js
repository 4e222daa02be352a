import {createContext, useContext, useEffect, useEffectEvent} from 'react';
import {Pressable} from 'react-native';

export const MotionContext = createContext(false);
export const BackButtonContext = createContext(null);
/** The component that PressArea renders. The board provides MultiTouchPressable. */
export const PressableContext = createContext(Pressable);

export const useIsMotionEnabled = () => useContext(MotionContext);

/** Handles Android's and the browser's Back. The handler enabled last receives it. */
export const useBackHandler = (isEnabled, onBack) => {
  const backButton = useContext(BackButtonContext);
  const handleBack = useEffectEvent(() => onBack());
  useEffect(
    () =>
      isEnabled ? backButton.addBackHandler(() => handleBack()) : undefined,
    [backButton, isEnabled],
  );
};
