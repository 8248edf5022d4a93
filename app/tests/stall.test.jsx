import { account, server, setNetwork } from './support/device';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { PRODUCT_DEFAULTS } from '../../domain/products.js';
import { STALL_DEFAULTS } from '../../domain/stalls.js';
import { currentCatalogue } from '../src/controllers/my-stall';
import { queryClient } from '../src/controllers/queries';
import { startRuntime } from '../src/controllers/runtime';
import { beginSession, endSession } from '../src/controllers/session';
import { changeProduct, openStall, saveSetupPhoto, stepStock } from '../src/controllers/stall-edits';
import { syncCatalogue } from '../src/controllers/stall-sync';
import MyStall from '../src/pages/stall/MyStall';
import Stock from '../src/pages/stall/stock/Stock';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../src/components/map/LocationField', () => () => null);

const STALL = {
  ...STALL_DEFAULTS,
  id: 's1',
  name: 'Mama Njeri',
  category: 'grocer',
  country: 'KE',
  currency: 'KES',
  isListed: true,
};
const KALE = { ...PRODUCT_DEFAULTS, id: 'p1', title: 'Sukuma wiki', priceMinor: 2000, stock: 5 };
const Stack = createStackNavigator();

const pass = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
const settled = async (work) => (await Promise.all([work, pass()]))[0];
const press = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
};
const writes = () => server.requests.filter(({ method, url }) => method !== 'GET' && !url.startsWith('/auth'));
const serverHas = (stall, products) => {
  server.routes['GET /me/stall'] = () => ({ stall, products, total: products.length, since: new Date().toISOString() });
};
const kale = () => currentCatalogue().products[0];

const show = async (route) => {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator initialRouteName={route} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="MyStall" component={MyStall} />
          <Stack.Screen name="StockStall" component={Stock} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await pass();
};

beforeAll(async () => {
  jest.useFakeTimers();
  await startRuntime();
});

beforeEach(async () => {
  server.routes = {};
  setNetwork('wifi');
  serverHas(STALL, [KALE]);
  await settled(beginSession(account('njeri', { roles: ['member', 'seller'] })));
  server.requests.length = 0;
});

afterEach(() => settled(endSession()));

test('a price typed on Today is sent when its box is left, and not before', async () => {
  await show('MyStall');
  const box = screen.getByLabelText('Price of Sukuma wiki');
  fireEvent.changeText(box, '٢٥');
  await pass();
  expect(writes()).toEqual([]);
  fireEvent(box, 'blur');
  await pass();
  expect(writes()[0]).toMatchObject({ method: 'PATCH', url: '/products/p1', body: { priceMinor: 2500 } });
});

test('one tap takes a copied list to the review', async () => {
  getStringAsync.mockResolvedValue('Sukuma wiki 30\nNyanya 100 per kg');
  await show('StockStall');
  await press('Paste a list', 'tab');
  await press('Paste what I copied');
  await press('Save 2 products');
  expect(writes()[0].body.rows).toMatchObject([
    { id: 'p1', priceMinor: 3000 },
    { title: 'Nyanya', unit: 'kg' },
  ]);
});

test('a picked file goes up from the phone’s disk, and a huge one costs no data', async () => {
  const file = { name: 'stock.csv', uri: 'file:///cache/stock.csv', size: 40 };
  disk.set(file.uri, 'Product,Price');
  server.routes['POST /price-lists/read'] = () => ({ entries: [{ line: 2, row: { title: 'Unga', minor: 14_500 } }] });
  await show('StockStall');
  await press('File', 'tab');

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...file, size: 9e6 }] });
  await press('Choose a file');
  expect(screen.getByText(/This file is too large/)).toBeTruthy();
  expect(writes()).toEqual([]);

  getDocumentAsync.mockResolvedValueOnce({ assets: [file] });
  await press('Choose a file');
  expect(writes()[0].body.getParts().at(-1)).toMatchObject({ fieldName: 'file', uri: file.uri });
  expect(screen.getByText('Unga')).toBeTruthy();
});

test('the setup photo outlives the picker’s file, and goes up after the stall is live', async () => {
  server.routes['POST /media'] = () => ({ url: '/media/cover' });
  disk.set('file:///cache/camera.jpg', 'jpeg');
  await settled(saveSetupPhoto('file:///cache/camera.jpg'));
  disk.delete('file:///cache/camera.jpg');
  await settled(openStall({ name: 'Mama Njeri', category: 'grocer', lat: -1.3, lng: 36.8 }));

  expect(writes().map(({ url }) => url.split('/')[1])).toEqual(['stalls', 'media', 'stalls']);
  expect(writes()[2].body).toEqual({ photoUrl: '/media/cover' });
  expect([...disk.keys()].filter((uri) => uri.includes('/kept/'))).toEqual([]);
});

test('a slow photo holds up no price', async () => {
  await settled(syncCatalogue());
  let finishUpload;
  server.routes['POST /media'] = () => new Promise((resolve) => (finishUpload = resolve));
  disk.set('file:///cache/kale.jpg', 'jpeg');
  await settled(changeProduct('p1', { photoUrls: ['file:///cache/kale.jpg'] }));
  await settled(changeProduct('p1', { priceMinor: 3000 }));
  expect(writes()[1].body).toEqual({ priceMinor: 3000 });
  finishUpload({ url: '/media/kale' });
  await pass();
  expect(kale()).toMatchObject({ priceMinor: 3000, photoUrls: ['/media/kale'] });
});

test('a stock step whose answer is lost shows once, and is sent again under the same id', async () => {
  await settled(syncCatalogue());
  server.routes['POST /products/p1/stock'] = () => {
    serverHas(STALL, [{ ...KALE, stock: 6 }]);
    if (writes().length === 1) throw { status: 503, code: 'busy' };
  };
  await settled(stepStock('p1', 1));
  await settled(syncCatalogue());
  expect(kale().stock).toBe(6);
  await pass(5000);
  expect(writes().map(({ body }) => body.id)).toEqual([writes()[0].body.id, writes()[0].body.id]);
  expect(kale().stock).toBe(6);
});

test('a product that the server no longer has leaves the phone', async () => {
  serverHas(STALL, [{ ...KALE, id: 'lost' }, KALE]);
  await settled(syncCatalogue());
  serverHas(STALL, [KALE]);
  await settled(syncCatalogue());
  expect(currentCatalogue().products.map(({ id }) => id)).toEqual(['p1']);
});
