import { PermissionsAndroid, Platform } from 'react-native';
import GetLocation from 'react-native-get-location';

const { ACCESS_COARSE_LOCATION: ROUGH, ACCESS_FINE_LOCATION: EXACT } = PermissionsAndroid.PERMISSIONS;
const WAIT_MS = { exact: 10_000, rough: 5_000 };

// The library asks for one permission alone, but Android 12 wants both asked together and lets people grant the rough one.
const askPermission = async () => {
  if (Platform.OS !== 'android') return { exact: true, rough: true };
  const answers = await PermissionsAndroid.requestMultiple([EXACT, ROUGH]);
  const isGranted = (permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED;
  return { exact: isGranted(EXACT), rough: isGranted(ROUGH) };
};

/** Where the phone is: `{lat, lng, accuracy}` in degrees and metres, or `{problem: 'refused' | 'no_fix'}`. */
export const currentPosition = async () => {
  const allowed = await askPermission();
  if (!allowed.exact && !allowed.rough) return { problem: 'refused' };
  // Under a market's iron roof the satellites may never answer, while the masts do.
  for (const kind of ['exact', 'rough'].filter((each) => allowed[each])) {
    try {
      const fix = await GetLocation.getCurrentPosition({
        enableHighAccuracy: kind === 'exact',
        timeout: WAIT_MS[kind],
      });
      return { lat: fix.latitude, lng: fix.longitude, accuracy: fix.accuracy };
    } catch (error) {
      if (error.code === 'UNAUTHORIZED') return { problem: 'refused' };
    }
  }
  return { problem: 'no_fix' };
};
