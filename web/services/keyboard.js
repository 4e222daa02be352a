const getShortcutName = ({key, ctrlKey, metaKey, shiftKey}) => {
  if (key === 'Escape') {
    return 'escape';
  }
  const namesByLetter = {z: shiftKey ? 'redo' : 'undo', y: 'redo'};
  return ctrlKey || metaKey ? namesByLetter[key.toLowerCase()] : undefined;
};

// A text field keeps its own undo, and a modal sheet hides the board.
const isBoardShortcut = (name, target) =>
  !document.querySelector('[aria-modal]') &&
  (name === 'escape' || !target.closest('input'));

export default {
  /** `handlers` may have undo, redo and escape. Returns the function that removes them. */
  addShortcuts: handlers => {
    const handleKeyDown = event => {
      const name = getShortcutName(event);
      if (handlers[name] && isBoardShortcut(name, event.target)) {
        event.preventDefault();
        handlers[name]();
      }
    };
    // In the capture phase, because react-native-web's TextInput stops propagation.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  },
};
