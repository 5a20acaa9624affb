import { createContext, useContext } from 'react';

export const OnScreenContext = createContext(true);

/** Whether this screen is the one on top. It changes a frame late, so that the screen coming up is drawn first. */
export const useOnScreen = () => useContext(OnScreenContext);
