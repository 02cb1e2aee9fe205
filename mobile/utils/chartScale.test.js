import { shortMoney, ticksFor } from './chartScale';

test.each([
  [[0, 0], 1, [0, 1]],
  [[1, 2], 1, [0, 1, 2]],
  [[7, 3], 1, [0, 5, 10]],
  [[0], 100, [0, 100]],
  [[-1155], 100, [-1500, -1000, -500, 0]],
  [[-5000, 40000], 100, [-20000, 0, 20000, 40000]],
])('the axis for %j takes in zero and every value', (values, smallestStep, ticks) => {
  expect(ticksFor(values, smallestStep)).toEqual(ticks);
});

test('money is shortened for a chart', () => {
  const cents = [0, 95000, 99990, 123456, 3400000, 99999900, -150000000];
  expect(cents.map(shortMoney)).toEqual(['$0', '$950', '$1k', '$1.2k', '$34k', '$1M', '-$1.5M']);
});
