import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import {Divider} from 'common/Card/Card';
import styles from '../styles';

const getCellStyle = index => (index === 0 ? styles.firstCell : styles.cell);

const RecordTable = ({columns, rows, testID}) => (
  <>
    <Divider />
    <View role="table" style={styles.table}>
      <View role="row" style={styles.tableRow}>
        {columns.map((column, index) => (
          <AppText
            key={index}
            role="columnheader"
            variant="caption"
            tone="mutedInk"
            maxFontSizeMultiplier={1}
            style={getCellStyle(index)}>
            {column}
          </AppText>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} testID={testID} role="row" style={styles.tableRow}>
          {cells.map((cell, index) => (
            <AppText
              key={index}
              role="cell"
              variant="label"
              maxFontSizeMultiplier={1.25}
              style={getCellStyle(index)}>
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  </>
);

export default RecordTable;
