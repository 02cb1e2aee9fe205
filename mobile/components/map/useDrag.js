import { useContext, useRef } from 'react';
import { Platform } from 'react-native';
import { ScrollLock } from '../ui/ScrollLock';

const TAP_SLOP = 6;

/** The middle of the fingers on the screen, and how far apart the first two are. */
function gripOf({ nativeEvent }) {
  const [one, other = one] = nativeEvent.touches?.length ? nativeEvent.touches : [nativeEvent];
  return {
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
  };
}

/** Keeps a browser from scrolling or selecting text under a drag. */
export const DRAGGABLE = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
});

/**
 * Props that make a View follow fingers or a mouse. `onDrag({x, y, pinch})` gets each step.
 * `onEnd(tap)` gets where in the View it was tapped, or null after a drag.
 */
export function useDrag({ onStart, onDrag, onEnd }) {
  const lockScroll = useContext(ScrollLock);
  const touch = useRef(null);

  function finish(mayBeTap) {
    lockScroll(false);
    onEnd?.(mayBeTap && !touch.current.dragging ? touch.current.place : null);
  }

  const regrip = (event) => {
    const { dragging, grip: before } = touch.current;
    const grip = gripOf(event);
    Object.assign(touch.current, { grip, dragging: dragging || grip.spread > 0 || before.spread > 0 });
  };

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { locationX: x, locationY: y } = event.nativeEvent;
      touch.current = { grip: gripOf(event), place: { x, y }, dragging: false };
      lockScroll(true);
      onStart?.();
      // Tells Android not to hand the touch to a ScrollView.
      return true;
    },
    // A finger that joins or leaves moves the middle, and that is no drag.
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const { grip: before, dragging } = touch.current;
      const grip = gripOf(event);
      const step = { x: grip.x - before.x, y: grip.y - before.y };
      if (!dragging && Math.hypot(step.x, step.y) < TAP_SLOP) return;
      Object.assign(touch.current, { grip, dragging: true });
      onDrag({ ...step, pinch: grip.spread && before.spread ? grip.spread / before.spread : 1 });
    },
    onResponderRelease: () => finish(true),
    onResponderTerminate: () => finish(false),
  };
}
