import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './server-address';

const HOUR_MS = 3_600_000;

/** Reports `{connected, cellular}` now and whenever the phone's network changes. */
export const watchNetwork = (listener) => {
  // Left alone, netinfo polls a Google address each minute. Requests and the socket already tell us more, for free.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: serverUrl('/health'),
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.ok && /json/.test(response.headers.get('content-type')),
    reachabilityLongTimeout: HOUR_MS,
    reachabilityShortTimeout: HOUR_MS,
  });
  return NetInfo.addEventListener(({ isConnected, type }) =>
    listener({ connected: isConnected !== false, cellular: type === 'cellular' }),
  );
};
