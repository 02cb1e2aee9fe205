import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { ErrorState, Screen } from '../components/common';
import { SkeletonCards } from '../components/ui';
import { useOnline } from '../hooks';

/**
 * A screen whose code and strings load on first use, or at `.preload()`. Unlike React.lazy it can try again after a
 * lost connection, and it has none of the 300 ms that React waits before replacing a Suspense fallback.
 */
export function lazyScreen(load) {
  let Loaded = null;
  async function preload() {
    const [screen] = await Promise.all([load(), import('../localization/later')]);
    Loaded ??= screen.default;
  }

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
      <Screen title=" ">
        {state === 'failed' ? <NotLoaded onRetry={() => setState('loading')} /> : <SkeletonCards />}
      </Screen>
    );
  }
  return Object.assign(Lazy, { preload });
}

/** A new release renames the code's files, and some browsers never fetch a failed one again. A reload mends both. */
function NotLoaded({ onRetry }) {
  if (useOnline()) return <ErrorState onRetry={() => reloadAppAsync()} />;
  return <ErrorState error={{ code: 'offline' }} onRetry={onRetry} />;
}
