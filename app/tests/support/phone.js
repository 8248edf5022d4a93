// Hermes has none of these, and neither Node nor a browser would tell us.
for (const missing of ['PluralRules', 'Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat']) {
  delete Intl[missing];
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  digest: async (algorithm, bytes) => require('node:crypto').createHash(algorithm).update(bytes).digest(),
}));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));
