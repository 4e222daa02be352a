import {SHOW_NOTICE} from 'store/actionsTypes';

const reduceNotice = (state = null, {type, translationKey, params}) =>
  type === SHOW_NOTICE ? {translationKey, params} : state;

export default reduceNotice;
