import { createContext, useState } from 'react';
import { Platform } from 'react-native';

// In a browser, a page with only text on it must take the focus to be scrolled by keyboard.
const TAB_STOP = Platform.select({ web: 0 });

const ignore = () => {};

/** Holds `lock(true | false)`, for a child that is dragged inside a scrolling page or sheet. */
export const ScrollLock = createContext(ignore);

/** Draws `Scroller` so that its children can hold it still. Only iOS takes a drag away from the responder. */
export function Lockable({ scroller: Scroller, ...rest }) {
  const [locked, setLocked] = useState(false);
  return (
    <ScrollLock value={Platform.OS === 'ios' ? setLocked : ignore}>
      <Scroller tabIndex={TAB_STOP} scrollEnabled={!locked} {...rest} />
    </ScrollLock>
  );
}
