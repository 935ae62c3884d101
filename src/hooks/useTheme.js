import {createContext, useContext} from 'react';

export const ThemeContext = createContext(null);

/** Returns {colors, tw} for the phone's color scheme. */
export const useTheme = () => useContext(ThemeContext);
