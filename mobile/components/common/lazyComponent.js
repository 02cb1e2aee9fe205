import { reloadAppAsync } from 'expo';
import { Fragment, useEffect, useState } from 'react';
import { useOnline } from '../../hooks';
import { SkeletonCards } from '../ui';
import { ErrorState } from './States';

/**
 * A component whose code loads on first use, or at `.preload()`. Unlike React.lazy it can try again after a lost
 * connection, and it has none of the 300 ms that React waits before replacing a Suspense fallback.
 * @param Frame goes around the skeleton and the error
 */
export function lazyComponent(load, Frame = Fragment) {
  let Loaded = null;
  const preload = () => load().then((module) => void (Loaded ??= module.default));

  function Lazy(props) {
    const [state, setState] = useState(Loaded ? 'ready' : 'loading');

    useEffect(() => {
      if (state !== 'loading') return;
      preload().then(
        () => setState('ready'),
        (error) => {
          console.warn(error);
          setState('failed');
        },
      );
    }, [state]);

    if (Loaded) return <Loaded {...props} />;
    return (
      <Frame>
        {state === 'failed' ? <NotLoaded onRetry={() => setState('loading')} /> : <SkeletonCards />}
      </Frame>
    );
  }
  return Object.assign(Lazy, { preload });
}

/** A new release renames the code's files, and some browsers never fetch a failed one again. A reload mends both. */
function NotLoaded({ onRetry }) {
  if (useOnline()) return <ErrorState onRetry={() => reloadAppAsync()} />;
  return <ErrorState error={{ code: 'offline' }} onRetry={onRetry} />;
}
