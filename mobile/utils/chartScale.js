const STEPS = 3;

/** Round whole-number ticks that take in zero and every value. */
export function ticksFor(values, smallestStep = 1) {
  const least = Math.min(0, ...values);
  const most = Math.max(least < 0 ? 0 : smallestStep, ...values);
  const rough = Math.max(smallestStep, (most - least) / STEPS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find((multiple) => multiple * power >= rough);
  const first = Math.floor(least / step);
  return Array.from({ length: Math.ceil(most / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** Cents in the few characters that fit on a chart: $950, $1.2k, $34k, $1.5M. */
export function shortMoney(cents) {
  const dollars = Math.abs(cents) / 100;
  const [unit, suffix] = [
    [1e6, 'M'],
    [1e3, 'k'],
    [1, ''],
  ].find(([size]) => size === 1 || dollars >= size * 0.9995);
  const decimals = suffix && dollars < 100 * unit ? 1 : 0;
  return `${cents < 0 ? '-' : ''}$${Number((dollars / unit).toFixed(decimals))}${suffix}`;
}
