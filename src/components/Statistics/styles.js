import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from 'theme/metrics';

export default StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 4},
  record: {marginBottom: 8},
  summary: {
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  table: {paddingVertical: 8},
  tableRow: {paddingVertical: 4, flexDirection: 'row', alignItems: 'center'},
  firstCell: {flex: 1},
  cell: {width: '18%', textAlign: 'right'},
});
