import {createContext, useContext} from 'react';

/** {seat, name, colors, rotation} of the enclosing panel. */
export const PanelContext = createContext(null);

export const usePanel = () => useContext(PanelContext);
