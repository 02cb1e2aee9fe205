import { createContext } from 'react';

/** How much of the screen's bottom the floating tab bar covers: zero outside the tabs. */
export const TabBarInset = createContext(0);

/** The bottom padding that lets a list's last item scroll clear of the tab bar or the home bar. */
export const PageBottomInset = createContext(0);
