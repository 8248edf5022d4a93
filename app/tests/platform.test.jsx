import './support/device';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, screen } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { Image } from 'expo-image';
import { BackHandler, Platform, Text, View } from 'react-native';
import AppModal from '../src/components/AppModal';
import Header from '../src/components/Header';
import { wipeFiles } from '../src/repository/files';

jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('on iOS a modal waits for the last one to leave', async () => {
  const modal = (name) => (
    <AppModal key={name} animationType="fade">
      <Text>{name}</Text>
    </AppModal>
  );
  render(modal('camera'), { wrapper: View });
  expect(screen.getByText('camera')).toBeOnTheScreen();

  screen.rerender(modal('preview'));
  await pass(300);
  expect(Boolean(screen.queryByText('preview'))).toBe(isAndroid);
  await pass(200);
  expect(screen.getByText('preview')).toBeOnTheScreen();
});

test('Android’s back button does what the header’s arrow does, on the screen in front only', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(() => void [...listeners].reverse().some((listener) => listener()));
  const [Stack, navigator, closeSearch] = [createStackNavigator(), { current: null }, jest.fn()];
  render(
    <NavigationContainer ref={navigator}>
      <Stack.Navigator>
        <Stack.Screen name="Search">{() => <Header onBack={closeSearch} />}</Stack.Screen>
        <Stack.Screen name="Result">{() => <Header />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigator.current.navigate('Result'));
  pressBack();
  await pass(1000);
  expect(closeSearch).not.toHaveBeenCalled();

  pressBack();
  expect(closeSearch).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('signing out leaves no photo, recording or shared file in the caches', async () => {
  const clearDisk = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  for (const name of ['Camera/id-card.jpg', 'Audio/note.m4a', 'shared/round.csv', 'ExponentAsset-font.ttf']) {
    disk.set(`file:///cache/${name}`, 'bytes');
  }
  await wipeFiles();
  expect([...disk.keys()]).toEqual(['file:///cache/ExponentAsset-font.ttf']);
  expect(clearDisk).toHaveBeenCalled();
});
