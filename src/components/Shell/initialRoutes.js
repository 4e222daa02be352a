import {
  HOME_ROUTE,
  NEW_GAME_ROUTE,
  SETTINGS_ROUTE,
  STATISTICS_ROUTE,
  getGameRoute,
} from 'navigation/routes';

/** The stack at start-up. `previousRoutes` is the stack before a browser reload. */
export const listInitialRoutes = (game, previousRoutes = []) => {
  const filterPrevious = routes =>
    routes.filter(route => previousRoutes.includes(route));
  return game
    ? [HOME_ROUTE, getGameRoute(game), ...filterPrevious([SETTINGS_ROUTE])]
    : [
        HOME_ROUTE,
        ...filterPrevious([NEW_GAME_ROUTE, STATISTICS_ROUTE, SETTINGS_ROUTE]),
      ];
};
