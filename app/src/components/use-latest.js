import { useCallback, useRef } from 'react';

/** One unchanging function that calls the newest `callback`, so that memoized rows and listeners stay as they are. */
export const useLatest = (callback) => {
  const latest = useRef(callback);
  latest.current = callback;
  return useCallback((...values) => latest.current?.(...values), []);
};
