export const selectNotice = state => state.notice;
