import { useEffect, useState } from 'react';
import { ErrorState, Screen } from '../components/common';
import { SkeletonCards } from '../components/ui';

/**
 * A screen whose code loads on first use. Unlike React.lazy it can try again after a lost connection, and it
 * has none of the 300 ms that React waits before replacing a Suspense fallback.
 */
export function lazyScreen(load) {
  let Loaded = null;

  return function LazyScreen(props) {
    const [attempt, setAttempt] = useState({ failed: false });
    const [, setReady] = useState(false);

    useEffect(() => {
      if (attempt.failed) return;
      load().then(
        (module) => {
          Loaded ??= module.default;
          setReady(true);
        },
        (error) => {
          console.error(error);
          setAttempt({ failed: true });
        },
      );
    }, [attempt]);

    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen title=" ">
        {attempt.failed ? <ErrorState onRetry={() => setAttempt({ failed: false })} /> : <SkeletonCards />}
      </Screen>
    );
  };
}
