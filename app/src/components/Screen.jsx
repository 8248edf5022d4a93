import { createContext, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Header from './Header';
import KeyboardRoom from './KeyboardRoom';
import OfflineBanner from './OfflineBanner';

/** Among the tabs, what a header shows in the place of its back button. */
export const TabStartContext = createContext();

/** How far down the window screens start, as under a call's bar. */
export const ScreenTopContext = createContext(0);

/**
 * The frame of every page. `scroll` pads and scrolls the content; `footer` stays at the foot, above the keyboard.
 * `header` replaces the standard one (`null` for none), which takes `title`, `subtitle`, `actions` and `onBack`.
 */
const Screen = ({ header, scroll, footer, children, ...headerProps }) => {
  const insets = useSafeAreaInsets();
  const tabStart = useContext(TabStartContext);
  const top = useContext(ScreenTopContext);
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      {header === undefined ? <Header start={tabStart} {...headerProps} /> : header}
      <OfflineBanner />
      <KeyboardRoom top={top} inset={tabStart ? 0 : insets.bottom}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-4 p-4">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {Boolean(footer) && <View className="gap-2 border-t border-hairline px-4 py-3">{footer}</View>}
      </KeyboardRoom>
    </View>
  );
};

export default Screen;
