import {useState} from 'react';
import {useBackHandler} from 'common/contexts';
import {deferComponent} from 'common/deferComponent';

const SheetModal = deferComponent(() => import('./SheetModal'));

/**
 * A screen's one modal, because iOS presents only one at a time. It is open
 * while it has `children`, and keeps the last ones while it slides out.
 */
const Sheet = ({children, rotation = 0, onClose}) => {
  const isVisible = Boolean(children);
  const [content, setContent] = useState(null);
  if (isVisible && content?.children !== children) {
    setContent({children, rotation});
  }
  useBackHandler(isVisible, onClose);
  return (
    content && (
      <SheetModal {...content} isVisible={isVisible} onClose={onClose} />
    )
  );
};

export default Sheet;
