import { useEffect, useState } from 'react';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * A component that is downloaded when first shown. Unlike React's `lazy`, it offers another try when the signal drops.
 * `frame` wraps the skeleton or the error, and `preload()` fetches it early.
 */
export const lazy = (load, frame = (waiting) => waiting) => {
  let Loaded;
  const preload = async () => {
    Loaded = (await load()).default;
  };

  const Lazy = (props) => {
    const [status, setStatus] = useState(Loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      preload().then(
        () => setStatus('ready'),
        (error) =>
          setStatus(() => {
            // Anything but a failed download is a fault in the code, which belongs to the error boundary.
            if (error.name !== 'AsyncRequireError') throw error;
            return 'failed';
          }),
      );
    }, [status]);
    if (status === 'ready') return <Loaded {...props} />;
    return frame(status === 'failed' ? <ErrorState onRetry={() => setStatus('loading')} /> : <Skeleton />, props);
  };
  return Object.assign(Lazy, { preload });
};
