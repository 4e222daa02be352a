import {createContext, useContext} from 'react';

/** {openSheet, openTool} */
export const PlayContext = createContext(null);

export const usePlay = () => useContext(PlayContext);
