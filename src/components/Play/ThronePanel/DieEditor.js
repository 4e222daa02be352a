import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import SymbolDie from 'common/SymbolDie/SymbolDie';
import useGame from 'hooks/useGame';
import {rollPlayerDie, setDieFace} from 'store/actions';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import {divideSpace} from '../Panel/panelMetrics';
import PanelRow from '../Panel/PanelRow';
import styles from './styles';

const FACE_MAX_SIZE = 64;

/** Replaces the dice after a long-press: sets one die's face, or rolls it alone. */
const DieEditor = ({dieIndex, width, height, isInline, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {seat} = usePanel();
  const faces = useGame(game => game.players[seat].profile.faces);
  const size = Math.min(
    FACE_MAX_SIZE,
    divideSpace(width, faces.length + (isInline ? 2 : 0)),
  );

  const dispatchAndClose = action => {
    dispatch(action);
    onClose();
  };
  const buttons = [
    {
      testID: 'roll-one',
      icon: 'dice-multiple-outline',
      label: t('throne.rollOne', {number: dieIndex + 1}),
      onPress: () => dispatchAndClose(rollPlayerDie(seat, dieIndex)),
    },
    {
      testID: 'close-die-editor',
      icon: 'close',
      label: t('common.cancel'),
      onPress: onClose,
    },
  ].map(button => (
    <PanelButton
      key={button.testID}
      {...button}
      title={!isInline && button.label}
      titleSize={14}
      style={layout.fill}
    />
  ));

  return (
    <View style={[styles.editor, {height}]}>
      <PanelRow width={width}>
        {faces.map((symbol, index) => (
          <PressArea
            key={index}
            testID={`set-face-${index + 1}`}
            label={t('throne.setFace', {
              face: index + 1,
              symbol: t(`symbols.${symbol}`),
            })}
            onPress={() =>
              dispatchAndClose(setDieFace({seat, dieIndex, face: index + 1}))
            }
            style={styles.editorFace}>
            <SymbolDie face={index + 1} symbol={symbol} size={size} />
          </PressArea>
        ))}
        {isInline && buttons}
      </PanelRow>
      {!isInline && <PanelRow width={width}>{buttons}</PanelRow>}
    </View>
  );
};

export default DieEditor;
