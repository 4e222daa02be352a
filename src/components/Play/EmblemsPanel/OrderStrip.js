import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useDispatch} from 'react-redux';
import useGame from 'hooks/useGame';
import {clampValue} from 'rules/limits';
import {getTurnOrder, moveSeat} from 'rules/turns';
import {moveInTurnOrder} from 'store/actions';
import OrderItem from './OrderItem';
import useStyles from './styles';

const OrderStrip = ({frame}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const turnOrder = useGame(getTurnOrder, shallowEqual);
  const [drag, setDrag] = useState(null);
  const itemWidth = frame.width / turnOrder.length;

  const getDraggedLeft = ({seat, offset}) =>
    clampValue(
      turnOrder.indexOf(seat) * itemWidth + offset,
      0,
      frame.width - itemWidth,
    );
  const getDropIndex = dragState =>
    Math.round(getDraggedLeft(dragState) / itemWidth);
  const previewOrder = drag
    ? moveSeat(turnOrder, drag.seat, getDropIndex(drag))
    : turnOrder;

  // Items render in seat order and are positioned absolutely, so that a moved item keeps the focus.
  return (
    <View
      testID="turn-order"
      role="group"
      aria-label={t('emblems.turnOrder')}
      style={[styles.strip, frame]}>
      {turnOrder.map((_, seat) => (
        <OrderItem
          key={seat}
          seat={seat}
          index={turnOrder.indexOf(seat)}
          count={turnOrder.length}
          isDragged={drag?.seat === seat}
          frame={{
            left:
              drag?.seat === seat
                ? getDraggedLeft(drag)
                : previewOrder.indexOf(seat) * itemWidth,
            width: itemWidth,
            height: frame.height,
          }}
          onDrag={offset => setDrag({seat, offset})}
          onDrop={offset =>
            dispatch(
              moveInTurnOrder({seat, toIndex: getDropIndex({seat, offset})}),
            )
          }
          onDragEnd={() => setDrag(null)}
          onMove={toIndex => dispatch(moveInTurnOrder({seat, toIndex}))}
        />
      ))}
    </View>
  );
};

export default OrderStrip;
