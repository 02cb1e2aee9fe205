/** The mark's shapes on a 100-unit square. The app draws them, and scripts/draw-icons.js makes its icons. */
export const LOGO = {
  container:
    'M2 50h96a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2H2a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2z' +
    'M4 60h24v24H18zM31 60h19.5v24H31zM53.5 60H73v24H53.5zM76 60h20v24H76z' +
    'M16 87h82v4H16z',
  wheels: [
    { cx: 26, cy: 92, r: 5 },
    { cx: 88, cy: 92, r: 5 },
  ],
  pin: 'M50 4a15 15 0 0 1 15 15c0 9.5-10 19.5-15 24.5C45 38.5 35 28.5 35 19A15 15 0 0 1 50 4zm0 9.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11z',
};
