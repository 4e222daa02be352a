import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {getGameRoute} from 'navigation/routes';
import useGame from './useGame';

/** Swaps Play and History as the game is finished or reopened. Returns whether this screen matches. */
const useGameRoute = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const expectedRoute = useGame(game => game && getGameRoute(game));
  const isMatch = useRoute().name === expectedRoute;
  useEffect(() => {
    if (isFocused && !isMatch && expectedRoute) {
      navigation.replace(expectedRoute);
    }
  }, [expectedRoute, isFocused, isMatch, navigation]);
  return isMatch;
};

export default useGameRoute;
