import {useDispatch} from 'react-redux';
import {reclaimStorage} from 'store/actions';
import MessageScreen from './MessageScreen';

const OtherTabScreen = ({status}) => {
  const dispatch = useDispatch();
  return (
    <MessageScreen
      testID="other-tab"
      icon="tab"
      textKey={`storage.${status}`}
      onAction={() => dispatch(reclaimStorage())}
    />
  );
};

export default OtherTabScreen;
