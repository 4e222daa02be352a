import {createContext, useContext, useEffect, useEffectEvent} from 'react';

export const MotionContext = createContext(false);
export const BackButtonContext = createContext(null);
/** True where a press must work while other fingers are down. */
export const MultiTouchContext = createContext(false);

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
