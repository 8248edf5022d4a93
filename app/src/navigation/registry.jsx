import { lazy } from '../components/lazy';
import Screen from '../components/Screen';

const files = require.context('./routes', false, /\.js$/);

const waitInScreen = (waiting) => <Screen>{waiting}</Screen>;

/**
 * Every file in routes/ gives a list of `{name, path, page, tab?, preload?, options?}`. `page` imports the screen when
 * it is first opened; one that must be there from the start is given as `component`.
 */
const ROUTES = files
  .keys()
  .flatMap((file) => files(file).default)
  .map((route) => ({ ...route, component: route.component ?? lazy(route.page, waitInScreen) }));

export const TABS = ROUTES.filter(({ tab }) => tab).sort((one, other) => one.tab.place - other.tab.place);

export const PAGES = ROUTES.filter(({ tab }) => !tab);

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const LINKS = {
  path: 'app',
  initialRouteName: 'Home',
  screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(PAGES) },
};

/** Fetches the screens that must still open once the signal has gone. */
export const preloadPages = () =>
  Promise.allSettled(ROUTES.filter(({ preload }) => preload).map(({ component }) => component.preload()));
