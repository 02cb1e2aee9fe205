import { useImperativeHandle, useMemo, useRef, useState } from 'react';

/**
 * `show(element)` opens a sheet where `sheet` is drawn, and `close()` takes it away. Neither redraws the screen
 * behind it, as the screen's own state would.
 */
export function useSheet() {
  const place = useRef(null);
  return useMemo(() => {
    const show = (element) => place.current?.(element);
    return { sheet: <Place ref={place} />, show, close: () => show(null) };
  }, []);
}

function Place({ ref }) {
  const [shown, setShown] = useState(null);
  useImperativeHandle(ref, () => setShown, []);
  return shown;
}
