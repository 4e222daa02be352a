import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import ScreenGround from 'common/Screen/ScreenGround';
import useGameRoute from 'hooks/useGameRoute';
import {setBoardVisible} from 'store/actions';
import Board from './Board/Board';
import GestureSurface from './GestureSurface';
import PlayHeader from './Header/PlayHeader';
import useUndoShortcuts from './hooks/useUndoShortcuts';
import {PlayContext} from './PlayContext';
import {computePlayLayout} from './playLayout';
import Dock from './Sheets/Dock';
import SheetHost from './Sheets/SheetHost';
import styles from './styles';
import Toolbar from './Toolbar/Toolbar';

const Table = () => {
  const dispatch = useDispatch();
  const sheetHost = useRef(null);
  const [dock, setDock] = useState(null);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const regions = useMemo(
    () => computePlayLayout(frame, insets, dock !== null),
    [dock, frame, insets],
  );
  const {canDock} = regions;

  const context = useMemo(
    () => ({
      openSheet: (Content, props) =>
        sheetHost.current.openSheet(Content, props),
      // Opens History or Dice, beside the board where there is room. Opening it again closes it.
      openTool: Content =>
        canDock
          ? setDock(current =>
              current?.Content === Content ? null : {Content},
            )
          : sheetHost.current.openSheet(Content),
    }),
    [canDock],
  );

  useUndoShortcuts();
  useFocusEffect(
    useCallback(() => {
      dispatch(setBoardVisible(true));
      return () => dispatch(setBoardVisible(false));
    }, [dispatch]),
  );

  return (
    <PlayContext value={context}>
      <ScreenGround role="main">
        <GestureSurface name="board" style={styles.surface}>
          <PlayHeader frame={regions.header} />
          <Board frame={regions.board} />
          <Toolbar {...regions.toolbar} />
        </GestureSurface>
        {regions.dock && (
          <Dock
            Content={dock.Content}
            {...regions.dock}
            onClose={() => setDock(null)}
          />
        )}
        <SheetHost ref={sheetHost} />
      </ScreenGround>
    </PlayContext>
  );
};

const Play = () => (useGameRoute() ? <Table /> : null);

export default Play;
