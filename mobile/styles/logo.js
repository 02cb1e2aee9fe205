/** The mark's shapes on a 100-unit square. The app draws them, and scripts/draw-icons.js makes its icons. */
export const LOGO = {
  container:
    'M7 48h86a3 3 0 0 1 3 3v3a3 3 0 0 1-3 3h-2l-5.4 25a4 4 0 0 1-3.9 3H18.3a4 4 0 0 1-3.9-3L9 57H7a3 3 0 0 1-3-3v-3a3 3 0 0 1 3-3z',
  ribs: 'M27 61l1.5 16M42.3 61l.5 16M57.7 61l-.5 16M73 61l-1.5 16',
  wheels: [
    { cx: 28, cy: 90, r: 4.5 },
    { cx: 72, cy: 90, r: 4.5 },
  ],
  pin: 'M50 4a15 15 0 0 1 15 15c0 9.5-10 19.5-15 24.5C45 38.5 35 28.5 35 19A15 15 0 0 1 50 4zm0 9.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11z',
};
