import {createContext, useContext} from 'react';

/** {closeSheet, titleId, width, height, isDocked}. The size is the most that the sheet can take. */
export const SheetContext = createContext(null);

export const useSheet = () => useContext(SheetContext);
