import {SHOW_NOTICE} from 'store/actionsTypes';

export const showNotice = (translationKey, params) => ({
  type: SHOW_NOTICE,
  translationKey,
  params,
});
