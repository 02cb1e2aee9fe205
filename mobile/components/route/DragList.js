import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedStyle,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../../services/haptics';
import { orderWith, scrollSpeed, topAt } from './dragGeometry';

const SETTLE = { duration: 180 };
// Less than a scroll view waits for, so that a pull on the handle never scrolls the page.
const PULL = 2;

/**
 * A scrolling page that ends in rows, which are dragged into order. `children` come above them.
 * @param renderItem `(item, index, asHandle)`, where `asHandle(view)` makes that view the row's handle
 * @param onChange gets the items' ids in their new order, at the drop
 */
export function DragList({ items, renderItem, onChange, contentContainerStyle, children }) {
  const ids = useMemo(() => items.map(({ id }) => id), [items]);
  const [heights, setHeights] = useState({});
  const [page, setPage] = useState({ viewport: 0, content: 0, listTop: 0 });
  const note = (measure) => setPage((known) => ({ ...known, ...measure }));
  const scroller = useAnimatedRef();
  const drag = useDrag({ ids, heights, page, scroller, onChange });

  return (
    <GestureHandlerRootView style={FILL}>
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={contentContainerStyle}
        onLayout={({ nativeEvent }) => note({ viewport: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => note({ content })}
      >
        <View
          onLayout={({ nativeEvent }) => note({ listTop: nativeEvent.layout.y + nativeEvent.layout.height })}
        >
          {children}
        </View>
        <View style={{ height: topAt(ids.length, ids, heights) }}>
          {items.map((item, index) => (
            <DragRow
              key={item.id}
              id={item.id}
              drag={drag}
              heights={heights}
              onHeight={(height) => setHeights((known) => ({ ...known, [item.id]: height }))}
            >
              {(asHandle) => renderItem(item, index, asHandle)}
            </DragRow>
          ))}
        </View>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

/** The order on screen and the row in the hand. Both stay on the UI thread until the drop. */
function useDrag({ ids, heights, page, scroller, onChange }) {
  const order = useSharedValue(ids);
  const held = useSharedValue(null);
  // Rows take their first places at once, and glide to later ones.
  const gliding = useSharedValue(false);
  const scrolled = useScrollOffset(scroller);

  /** Puts the row under the finger, which has `pulled` it so far, with the page scrolled to `scroll`. */
  function carry(pulled, scroll) {
    'worklet';
    const { id, from } = held.get();
    const lowest = topAt(ids.length, ids, heights) - heights[id];
    const top = clamp(from.top + pulled + scroll - from.scroll, 0, lowest);
    held.set({ id, from, pulled, scroll, top });
    const next = orderWith(id, top, order.get(), heights);
    if (next.indexOf(id) === order.get().indexOf(id)) return;
    order.set(next);
    scheduleOnRN(tick);
  }

  const { setActive: setScrolling } = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!held.get()) return;
    const { id, top, pulled, scroll } = held.get();
    const { viewport, content, listTop } = page;
    const speed = scrollSpeed({ top: listTop + top - scroll, height: heights[id], pulled, viewport });
    if (!speed) return;
    const next = clamp(scroll + speed * (timeSincePreviousFrame ?? 0), 0, Math.max(content - viewport, 0));
    scrollTo(scroller, 0, next, false);
    carry(pulled, next);
  }, false);

  // An order from outside, such as a new row's, ends a drag.
  const listed = ids.join();
  useEffect(() => {
    if (order.get().join() === listed) return;
    held.set(null);
    setScrolling(false);
    gliding.set(true);
    order.set(listed.split(','));
  }, [gliding, held, listed, order, setScrolling]);

  const gestureFor = (id) =>
    Gesture.Pan()
      .withTestId(`drag-${id}`)
      .activeOffsetY([-PULL, PULL])
      .onStart(({ absoluteY }) => {
        'worklet';
        if (held.get()) return;
        const top = topAt(order.get().indexOf(id), order.get(), heights);
        const scroll = scrolled.get();
        held.set({ id, from: { finger: absoluteY, top, scroll }, pulled: 0, scroll, top });
        gliding.set(true);
        scheduleOnRN(tick);
        scheduleOnRN(setScrolling, true);
      })
      .onUpdate(({ absoluteY }) => {
        'worklet';
        if (held.get()?.id === id) carry(absoluteY - held.get().from.finger, held.get().scroll);
      })
      .onEnd(() => {
        'worklet';
        if (held.get()?.id !== id) return;
        held.set(null);
        scheduleOnRN(setScrolling, false);
        scheduleOnRN(onChange, order.get());
      });

  return { order, held, gliding, gestureFor };
}

function DragRow({ id, drag: { order, held, gliding, gestureFor }, heights, onHeight, children }) {
  const position = useAnimatedStyle(() => {
    const lifted = held.get()?.id === id;
    const top = topAt(order.get().indexOf(id), order.get(), heights);
    const resting = gliding.get() ? withTiming(top, SETTLE) : top;
    return {
      zIndex: lifted ? 1 : 0,
      opacity: heights[id] ? 1 : 0,
      transform: [
        { translateY: lifted ? held.get().top : resting },
        { scale: withTiming(lifted ? 1.02 : 1, SETTLE) },
      ],
    };
  });

  return (
    <Animated.View
      style={[ROW, position]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {children((handle) => (
        <GestureDetector gesture={gestureFor(id)}>{handle}</GestureDetector>
      ))}
    </Animated.View>
  );
}

const tick = () => void haptics.select();

const FILL = { flex: 1 };
const ROW = { position: 'absolute', top: 0, left: 0, right: 0 };
