import { PermissionsAndroid, Platform } from 'react-native';
import GetLocation from 'react-native-get-location';
import { currentPosition } from '../src/helpers/position';

jest.mock('react-native-get-location', () => ({ __esModule: true, default: { getCurrentPosition: jest.fn() } }));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const FIX = { latitude: -1.28, longitude: 36.82, accuracy: 12 };

const answer = (exact, rough) =>
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [ACCESS_FINE_LOCATION]: exact, [ACCESS_COARSE_LOCATION]: rough });
const accuraciesAsked = () => GetLocation.getCurrentPosition.mock.calls.map(([options]) => options.enableHighAccuracy);

beforeEach(() => {
  GetLocation.getCurrentPosition.mockReset();
  answer('granted', 'granted');
});

test('when the satellites do not answer, the masts are asked', async () => {
  GetLocation.getCurrentPosition.mockRejectedValueOnce({ code: 'TIMEOUT' }).mockResolvedValueOnce(FIX);
  expect(await currentPosition()).toEqual({ lat: -1.28, lng: 36.82, accuracy: 12 });
  expect(accuraciesAsked()).toEqual([true, false]);
});

test('location switched off is no fix', async () => {
  GetLocation.getCurrentPosition.mockRejectedValue({ code: 'UNAVAILABLE' });
  expect(await currentPosition()).toEqual({ problem: 'no_fix' });
});

test('a refusal is not asked twice', async () => {
  answer('denied', 'denied');
  GetLocation.getCurrentPosition.mockRejectedValue({ code: 'UNAUTHORIZED' });
  expect(await currentPosition()).toEqual({ problem: 'refused' });
  expect(accuraciesAsked()).toEqual(Platform.OS === 'android' ? [] : [true]);
});

test('Android’s approximate location is used when that is all that was granted', async () => {
  answer('denied', 'granted');
  GetLocation.getCurrentPosition.mockResolvedValue(FIX);
  await currentPosition();
  expect(accuraciesAsked()).toEqual([Platform.OS !== 'android']);
});
