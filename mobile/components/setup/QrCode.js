import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in both themes, with a margin, as scanners expect. */
export function QrCode({ text, size }) {
  const { data, size: cells } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${cells} ${cells}`}>
      <Rect width={cells} height={cells} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}
