import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { lazy } from '../../components/lazy';
import { ScreenTopContext } from '../../components/Screen';
import { useCall } from '../../repository/call';
import { useOnline } from '../../repository/connection';

const CallLayer = lazy(
  () => import('./CallLayer'),
  () => null,
);

/** Goes around every screen. A call covers them or, as a bar that takes the status bar's place, pushes them down. */
const CallFrame = ({ children }) => {
  const hasCall = useCall(({ call }) => Boolean(call));
  const hasBar = useCall(({ call, isMinimized }) => Boolean(call) && isMinimized);
  const insets = useSafeAreaInsets();
  const inner = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  const [top, setTop] = useState(0);

  // A phone must not ring with nothing on the screen to answer.
  const online = useOnline();
  useEffect(() => void CallLayer.preload().catch(() => {}), [online]);

  return (
    <View className="flex-1">
      {hasCall && <CallLayer />}
      <View className="flex-1" onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}>
        <ScreenTopContext value={top}>
          <SafeAreaInsetsContext.Provider value={inner}>{children}</SafeAreaInsetsContext.Provider>
        </ScreenTopContext>
      </View>
    </View>
  );
};

export default CallFrame;
