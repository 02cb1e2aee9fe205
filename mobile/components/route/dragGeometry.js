// Where rows of differing heights lie while one is dragged. These run on the UI thread.

const EDGE = 48;
const TOP_SPEED_PER_MS = 0.7;

/** How far down the list the row at `index` of `order` starts. `heights` has each row's, by id. */
export function topAt(index, order, heights) {
  'worklet';
  return order.slice(0, index).reduce((top, id) => top + (heights[id] ?? 0), 0);
}

/** The order with row `id` in the place that lies nearest to `top`. */
export function orderWith(id, top, order, heights) {
  'worklet';
  const others = order.filter((other) => other !== id);
  const place = others.filter(
    (other, index) => topAt(index, others, heights) + heights[other] / 2 < top,
  ).length;
  return others.slice(0, place).concat(id, others.slice(place));
}

/**
 * Points a millisecond to scroll by, faster the further a row is pushed into an edge of the `viewport`.
 * Only the edge that it was `pulled` towards counts, so that picking up a row at an edge scrolls nothing.
 */
export function scrollSpeed({ top, height, pulled, viewport }) {
  'worklet';
  const depth = pulled < 0 ? EDGE - top : top + height + EDGE - viewport;
  return Math.sign(pulled) * Math.min(Math.max(depth / (2 * EDGE), 0), 1) * TOP_SPEED_PER_MS;
}
