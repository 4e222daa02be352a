import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import useServices from 'hooks/useServices';
import {redoNextAction, undoLastAction} from 'store/actions';

const useUndoShortcuts = () => {
  const dispatch = useDispatch();
  const {keyboard} = useServices();
  useFocusEffect(
    useCallback(
      () =>
        keyboard?.addShortcuts({
          undo: () => dispatch(undoLastAction()),
          redo: () => dispatch(redoNextAction()),
        }),
      [dispatch, keyboard],
    ),
  );
};

export default useUndoShortcuts;
