import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Adjustable from 'common/Adjustable/Adjustable';
import AppText from 'common/AppText/AppText';
import {getMarkColor} from 'common/ColorDot/ColorDot';
import Icon from 'common/Icon/Icon';
import useGame from 'hooks/useGame';
import usePlayerIdentity from 'hooks/usePlayerIdentity';
import {pickInk} from 'theme/colorMath';
import {useTheme} from 'theme/ThemeContext';
import CoatOfArms from './CoatOfArms';
import useStyles from './styles';

const NAME_MIN_WIDTH = 52;
const NAME_MIN_HEIGHT = 60;
const HANDLE_MIN_WIDTH = 76;
const ACTIONS_BY_KEY = {
  ArrowRight: 'increment',
  ArrowUp: 'increment',
  ArrowLeft: 'decrement',
  ArrowDown: 'decrement',
};

const OrderItem = ({
  seat,
  index,
  count,
  frame,
  isDragged,
  onDrag,
  onDrop,
  onDragEnd,
  onMove,
}) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const {name, color: playerColor} = usePlayerIdentity(seat);
  const color = getMarkColor(theme, playerColor);
  const isActive = useGame(game => game.activePlayerIndex === seat);
  const hasName =
    frame.width >= NAME_MIN_WIDTH && frame.height >= NAME_MIN_HEIGHT;

  // translationX starts at activation, so the offset is measured from the first touch instead.
  const startX = useRef(0);
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 4,
    onBegin: event => {
      startX.current = event.absoluteX;
    },
    onUpdate: event => onDrag(event.absoluteX - startX.current),
    onDeactivate: event =>
      !event.canceled && onDrop(event.absoluteX - startX.current),
    onFinalize: () => onDragEnd(),
  });

  return (
    <View
      collapsable={false}
      style={[styles.item, frame, isDragged && styles.draggedItem]}>
      <GestureDetector gesture={gesture}>
        <Adjustable
          testID={`order-${seat}`}
          label={t('play.playerControl', {
            name,
            control: t('emblems.turnOrder'),
          })}
          value={index + 1}
          min={1}
          max={count}
          actionsByKey={ACTIONS_BY_KEY}
          onAction={action =>
            onMove(action === 'increment' ? index + 1 : index - 1)
          }
          style={styles.itemContent}>
          <CoatOfArms
            seat={seat}
            size={Math.min(frame.width - 2, frame.height - (hasName ? 36 : 14))}
            fieldColor={color}
            chargeColor={pickInk(color)}
          />
          {hasName && (
            <AppText
              variant="label"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.itemName}>
              {name}
            </AppText>
          )}
          {frame.width >= HANDLE_MIN_WIDTH && (
            <Icon
              name="drag-vertical"
              size={18}
              tone="mutedInk"
              style={styles.handle}
            />
          )}
          {isActive && <View style={styles.activeBar} />}
        </Adjustable>
      </GestureDetector>
    </View>
  );
};

export default OrderItem;
