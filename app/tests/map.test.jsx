import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { distanceKm } from '../../domain/geo.js';
import MapView from '../src/components/map/MapView';

const NAIROBI = { lat: -1.283, lng: 36.817 };

const showMap = async (props) => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <MapView centre={NAIROBI} zoom={8} {...props} />
    </QueryClientProvider>,
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  await waitFor(() => expect(JSON.stringify(screen.toJSON())).toContain('Thika'));
  expect(screen.getByLabelText('Scale: 50 km')).toBeTruthy();
};

let clock = 0;
const touch = (handler, ...xs) => {
  clock += 16;
  const touches = xs.map((pageX) => ({ pageX, pageY: 200 }));
  const touchHistory = { touchBank: [], numberActiveTouches: 0, mostRecentTimeStamp: clock };
  act(() => void screen.getByTestId('map-surface').props[handler]({ nativeEvent: { touches }, touchHistory }));
};

test('a pinch zooms, and the second finger landing does not shift the map', async () => {
  const onCentreChange = jest.fn();
  await showMap({ onCentreChange });
  touch('onResponderGrant', 160);
  touch('onResponderMove', 160, 200);
  touch('onResponderMove', 100, 260);
  expect(screen.getByLabelText('Scale: 10 km')).toBeTruthy();
  expect(distanceKm(onCentreChange.mock.lastCall[0], NAIROBI)).toBeLessThan(0.001);
});

test('markers in view can be pressed, and the others are not drawn', async () => {
  const onPress = jest.fn();
  await showMap({
    markers: [
      { id: 'a', ...NAIROBI, label: 'Near', onPress },
      { id: 'b', lat: 6, lng: 3, label: 'Far' },
    ],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Near' }));
  expect(onPress).toHaveBeenCalled();
  expect(screen.queryByLabelText('Far')).toBeNull();
});
