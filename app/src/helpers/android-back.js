import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button runs `close` and stays on the screen. */
export const useAndroidBack = (active, close) =>
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, [active, close]);
