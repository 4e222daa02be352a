import {useDispatch} from 'react-redux';
import layout from 'common/layout';
import {formatDelta} from 'localization/formatting';
import {stepCounter} from 'store/actions';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import PanelRow, {PanelStack} from '../Panel/PanelRow';

const CHIP_ROWS = [
  [-1000, -500],
  [-100, -50, 500],
];
const SINGLE_ROW_MIN_WIDTH = 260;

export const countChipRows = width =>
  width >= SINGLE_ROW_MIN_WIDTH ? 1 : CHIP_ROWS.length;

// A chip is a run of taps, so several chips merge into one event.
const QuickChips = ({width}) => {
  const dispatch = useDispatch();
  const {seat} = usePanel();
  const rows = countChipRows(width) === 1 ? [CHIP_ROWS.flat()] : CHIP_ROWS;
  return (
    <PanelStack>
      {rows.map(amounts => (
        <PanelRow key={amounts[0]} width={width}>
          {amounts.map(amount => (
            <PanelButton
              key={amount}
              testID={`chip-${seat}-${amount}`}
              title={formatDelta(amount)}
              titleSize={Math.min(15, width / amounts.length / 4.3)}
              onPress={() =>
                dispatch(
                  stepCounter({
                    seat,
                    key: 'health',
                    kind: 'tap',
                    stepCount: amount,
                  }),
                )
              }
              style={layout.fill}
            />
          ))}
        </PanelRow>
      ))}
    </PanelStack>
  );
};

export default QuickChips;
