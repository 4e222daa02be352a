import {useCallback, useState} from 'react';
import {DELETE_KEY} from 'common/Keypad/Keypad';
import {formatValue} from 'localization/formatting';
import {parseInteger} from 'rules/textInput';

const SUBTOTAL_MIN_LENGTH = 8;
const SIGNS = ['+', '−'];

const applyKey = (text, key) => {
  if (key === DELETE_KEY) {
    return text.slice(0, -1);
  }
  // A long sum folds into its subtotal, so that what is being typed stays in view.
  const {value} = parseInteger(text);
  if (
    SIGNS.includes(key) &&
    text.length >= SUBTOTAL_MIN_LENGTH &&
    Number.isSafeInteger(value)
  ) {
    return formatValue(value) + key;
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
