import {createContext, useContext} from 'react';

/** {openSheet, openTool}. A sheet's props may include `rotation`, and an `onClose` that replaces closing. */
export const PlayContext = createContext(null);

export const usePlay = () => useContext(PlayContext);
