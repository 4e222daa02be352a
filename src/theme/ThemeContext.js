import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {weakMapMemoize} from 'reselect';
import {getTheme} from './themes';

export const ThemeContext = createContext(getTheme());

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet of the current theme. */
export const createThemedStyles = buildStyles => {
  const getStyleSheet = weakMapMemoize(theme =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
};
