import {deferComponent} from 'common/deferComponent';

export {default as Home} from './Home/Home';

export const Play = deferComponent(() => import('./Play/Play'));
export const NewGame = deferComponent(() => import('./NewGame/NewGame'));
export const EditGame = deferComponent(() => import('./EditGame/EditGame'));
export const Picker = deferComponent(() => import('./Picker/Picker'));
export const History = deferComponent(() => import('./History/History'));
export const Statistics = deferComponent(
  () => import('./Statistics/Statistics'),
);
export const Settings = deferComponent(() => import('./Settings/Settings'));
