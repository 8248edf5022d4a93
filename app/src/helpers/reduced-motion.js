import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated has such a hook too, but it is kept out of the web bundle. */
export const useReducedMotion = () => {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
};
