import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import CrashBoundary from '../components/CrashBoundary';
import ProfileButton from '../components/ProfileButton';
import { TabStartContext } from '../components/Screen';
import { TABS } from './registry';
import TabButton from './TabButton';

const Tabs = createBottomTabNavigator();
const PROFILE = <ProfileButton />;

const drawTabBar = ({ state, navigation, insets }) => (
  <View
    role="tablist"
    className="flex-row border-t border-hairline bg-surface"
    style={{ paddingBottom: insets.bottom }}
  >
    {state.routes.map(({ key, name }, index) => (
      <TabButton
        key={key}
        {...TABS[index].tab}
        active={index === state.index}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }}
      />
    ))}
  </View>
);

const guardScreen = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

const Home = () => (
  <TabStartContext value={PROFILE}>
    <Tabs.Navigator tabBar={drawTabBar} screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  </TabStartContext>
);

export default Home;
