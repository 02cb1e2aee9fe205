import { orderWith, scrollSpeed, topAt } from './dragGeometry';

const heights = { short: 100, tall: 300, last: 100 };
const order = ['short', 'tall', 'last'];

test('a row that is picked up keeps its place', () => {
  for (const [index, id] of order.entries()) {
    expect(orderWith(id, topAt(index, order, heights), order, heights)).toEqual(order);
  }
});

test('a row passes another at its middle, the same both ways, so they never flicker', () => {
  const passed = ['tall', 'short', 'last'];
  for (const before of [order, passed]) {
    expect(orderWith('short', 149, before, heights)).toEqual(order);
    expect(orderWith('short', 151, before, heights)).toEqual(passed);
  }
});

test('the page scrolls only at the edge that the row is pulled towards', () => {
  const speedAt = (top, pulled) => scrollSpeed({ top, pulled, height: 100, viewport: 500 });
  expect(speedAt(200, 50)).toBe(0);
  expect(speedAt(0, 5)).toBe(0);
  expect(speedAt(0, -5)).toBeLessThan(0);
  expect(speedAt(380, 50)).toBeGreaterThan(0);
  expect(speedAt(420, 50)).toBeGreaterThan(speedAt(380, 50));
});
