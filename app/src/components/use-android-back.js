import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatest } from './use-latest';

/** While `active` on the screen in front, Android's back button runs `close` and stays on the screen. */
export const useAndroidBack = (active, close) => {
  const onBack = useLatest(close);
  useFocusEffect(
    useCallback(() => {
      if (!active || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [active, onBack]),
  );
};
