import {useDispatch} from 'react-redux';
import useServices from 'hooks/useServices';
import {closeGame} from 'store/actions';
import MessageScreen from './MessageScreen';

const CrashScreen = ({onReset}) => {
  const dispatch = useDispatch();
  const {page} = useServices();
  const returnHome = () => {
    dispatch(closeGame());
    page?.saveRoutes([]);
    onReset();
  };
  return (
    <MessageScreen
      testID="crash"
      icon="alert-circle-outline"
      textKey="crash"
      onAction={returnHome}
    />
  );
};

export default CrashScreen;
