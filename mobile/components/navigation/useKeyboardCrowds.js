// A phone's keyboard covers the tab bar.
export const useKeyboardCrowds = () => false;
