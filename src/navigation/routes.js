export const HOME_ROUTE = 'Home';
export const NEW_GAME_ROUTE = 'NewGame';
export const EDIT_GAME_ROUTE = 'EditGame';
export const PICKER_ROUTE = 'Picker';
export const PLAY_ROUTE = 'Play';
export const HISTORY_ROUTE = 'History';
export const STATISTICS_ROUTE = 'Statistics';
export const SETTINGS_ROUTE = 'Settings';

export const getGameRoute = game =>
  game.finishedAt === null ? PLAY_ROUTE : HISTORY_ROUTE;
