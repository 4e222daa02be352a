import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {useIsMotionEnabled} from 'common/contexts';
import * as screens from 'components';
import {useTheme} from 'theme/ThemeContext';
import * as routes from './routes';

const Stack = createNativeStackNavigator();
const STATIC_DOCUMENT_TITLE = {enabled: false};
// iOS's swipe back would fire from a counter, and would skip a form's question.
const WITHOUT_SWIPE_BACK = {gestureEnabled: false};

const AppStack = ({getInitialRoutes, onRoutesChange}) => {
  const {colors, isDark} = useTheme();
  const isMotionEnabled = useIsMotionEnabled();
  const [initialState] = useState(() => ({
    routes: getInitialRoutes().map(name => ({name})),
  }));
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.ground},
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={STATIC_DOCUMENT_TITLE}
      onStateChange={state =>
        onRoutesChange(state.routes.map(route => route.name))
      }>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionEnabled ? 'default' : 'none',
        }}>
        <Stack.Screen name={routes.HOME_ROUTE} component={screens.Home} />
        <Stack.Screen
          name={routes.NEW_GAME_ROUTE}
          component={screens.NewGame}
        />
        <Stack.Screen
          name={routes.EDIT_GAME_ROUTE}
          component={screens.EditGame}
          options={WITHOUT_SWIPE_BACK}
        />
        <Stack.Screen
          name={routes.PICKER_ROUTE}
          component={screens.Picker}
          options={WITHOUT_SWIPE_BACK}
        />
        <Stack.Screen
          name={routes.PLAY_ROUTE}
          component={screens.Play}
          options={WITHOUT_SWIPE_BACK}
        />
        <Stack.Screen name={routes.HISTORY_ROUTE} component={screens.History} />
        <Stack.Screen
          name={routes.STATISTICS_ROUTE}
          component={screens.Statistics}
        />
        <Stack.Screen
          name={routes.SETTINGS_ROUTE}
          component={screens.Settings}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppStack;
