import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { deviceName } from '../src/helpers/device-name';
import { pickPdf } from '../src/helpers/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test.each([
  ['samsung', 'SM-A055F', 'samsung SM-A055F'],
  ['TECNO', 'TECNO KI5k', 'TECNO KI5k'],
])('a %s phone names its maker once', (Manufacturer, Model, onAndroid) => {
  const constants = jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Manufacturer, Model });
  expect(deviceName()).toBe(Platform.OS === 'ios' ? 'iPhone' : onAndroid);
  constants.mockRestore();
});

test('a PDF is picked, cancelled, or refused for its size before it is sent', async () => {
  const pdf = { uri: 'file:///cache/licence.pdf', name: 'licence.pdf' };
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...pdf, size: 90_000 }] });
  expect(await pickPdf()).toEqual([pdf]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPdf()).toEqual([]);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...pdf, size: 40e6 }] });
  await expect(pickPdf()).rejects.toMatchObject({ code: 'pdf_too_large' });
});
