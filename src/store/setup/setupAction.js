import * as types from 'store/actionsTypes';

export const keepUnfinishedForm = form => ({
  type: types.KEEP_UNFINISHED_FORM,
  form,
});
export const saveCustomProfile = profile => ({
  type: types.SAVE_CUSTOM_PROFILE,
  profile,
});
export const deleteCustomProfile = profileId => ({
  type: types.DELETE_CUSTOM_PROFILE,
  profileId,
});
