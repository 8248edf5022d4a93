import { useEffect, useState } from 'react';

/** `value` once it has stopped changing, so that typing or dragging costs one request and not twenty. */
export const useSettled = (value, ms = 300) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, ms, value);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
};
