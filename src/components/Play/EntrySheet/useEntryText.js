import {useCallback, useState} from 'react';
import {DELETE_KEY} from 'common/Keypad/Keypad';

const SIGNS = ['+', '−'];

const applyKey = (text, key) => {
  if (key === DELETE_KEY) {
    return text.slice(0, -1);
  }
  // As on a calculator, a second sign replaces the first.
  return SIGNS.includes(key) && SIGNS.includes(text.at(-1))
    ? text.slice(0, -1) + key
    : text + key;
};

const useEntryText = () => {
  const [text, setText] = useState('');
  const pressKey = useCallback(
    key => setText(current => applyKey(current, key)),
    [],
  );
  return {text, setText, pressKey};
};

export default useEntryText;
