import {useIsFocused} from '@react-navigation/native';
import {useImperativeHandle, useState} from 'react';
import {useDispatch} from 'react-redux';
import Sheet from 'common/Sheet/Sheet';
import useGame from 'hooks/useGame';
import {dismissEnding} from 'store/actions';
import {selectPromptReason} from 'store/selectors';
import {FinishSheet} from '.';

/** Shows the sheet opened last or, when there is none and it is due, "Winner?". */
const SheetHost = ({ref}) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const promptReason = useGame(selectPromptReason);
  const [{Content, props, openCount}, setSheet] = useState({openCount: 0});

  useImperativeHandle(ref, () => ({
    openSheet: (nextContent, nextProps) =>
      setSheet({
        Content: nextContent,
        props: nextProps,
        openCount: openCount + 1,
      }),
  }));

  // The key gives each opening fresh state, even while the last one is still sliding out.
  return Content ? (
    <Sheet
      rotation={props?.rotation}
      onClose={props?.onClose ?? (() => setSheet({openCount}))}>
      <Content key={openCount} {...props} />
    </Sheet>
  ) : (
    <Sheet onClose={() => promptReason && dispatch(dismissEnding())}>
      {isFocused && promptReason && <FinishSheet reason={promptReason} />}
    </Sheet>
  );
};

export default SheetHost;
