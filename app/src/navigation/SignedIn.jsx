import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import CrashBoundary from '../components/CrashBoundary';
import { lazy } from '../components/lazy';
import PaperTheme from '../components/PaperTheme';
import { forgetAddress, HAS_ADDRESS_BAR } from '../helpers/incoming-links';
import { useWantedPath } from '../helpers/links';
import { setOpenScreen } from '../repository/alerts';
import CallFrame from '../pages/calls/CallFrame';
import { useOnline } from '../repository/connection';
import { useSession } from '../repository/session';
import Home from './Home';
import { LINKS, PAGES, preloadPages } from './registry';
import { STACK_OPTIONS, useNavigationLook } from './use-navigation-look';

const AlertBanner = lazy(
  () => import('../components/notifications/AlertBanner'),
  () => null,
);
const Stack = createStackNavigator();
const LINKING = { enabled: HAS_ADDRESS_BAR, prefixes: [], config: LINKS };

/** Another order or chat is another screen, never the last one with new parameters. */
const identifyBy = (path) => {
  const names = path.match(/:\w+/g) ?? [];
  return ({ params }) => names.map((name) => params?.[name.slice(1)]).join('/') || undefined;
};

const guardScreen = ({ navigation, children }) => <CrashBoundary onBack={navigation.goBack}>{children}</CrashBoundary>;

const SCREENS = PAGES.map(({ name, path, component, options }) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    options={options}
    getId={identifyBy(path)}
    layout={guardScreen}
  />
));

const SignedIn = () => {
  const navigator = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const wanted = useWantedPath(({ path }) => path);
  const online = useOnline();

  useEffect(() => {
    if (!ready || !wanted) return;
    useWantedPath.setState({ path: null });
    const state = getStateFromPath(`/app${wanted}`, LINKS);
    if (state) navigator.dispatch(getActionFromState(state, LINKS));
  }, [navigator, ready, wanted]);

  useEffect(() => void preloadPages(), [online]);

  useEffect(() => () => void (useSession.getState().status === 'signedOut' && forgetAddress()), []);

  const reportScreen = () => setOpenScreen(getPathFromState(navigator.getRootState(), LINKS).replace(/^\/app\/?/, '/'));
  useEffect(() => void (ready && reportScreen()));

  return (
    <PaperTheme>
      <NavigationContainer
        onStateChange={reportScreen}
        ref={navigator}
        linking={LINKING}
        onReady={() => setReady(true)}
        {...useNavigationLook()}
      >
        <CallFrame>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Home" component={Home} />
            {SCREENS}
          </Stack.Navigator>
        </CallFrame>
        <AlertBanner key={online} />
      </NavigationContainer>
    </PaperTheme>
  );
};

export default SignedIn;
