// The phone's keychain, files and background tasks, in memory. Import it before anything from src/.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { server } from './stand-in-server';

export { server };

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    inside = () => [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.inside().length > 0;
    }
    delete = () => this.inside().forEach((uri) => disk.delete(uri));
  }
  class File extends Entry {
    get size() {
      return disk.get(this.uri).length;
    }
    bytes = async () => disk.get(this.uri);
    write = (bytes) => void disk.set(this.uri, bytes);
    copy = async (target) => {
      if (!this.exists || target.exists) throw new Error('The file cannot be copied');
      target.write(disk.get(this.uri));
    };
  }
  class Directory extends Entry {
    create = () => {};
    list = () => this.inside().map((uri) => new File(uri));
  }
  return { disk, File, Directory, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

const appStateListeners = [];
AppState.currentState = 'active';
AppState.addEventListener = (name, listener) => {
  appStateListeners.push(listener);
  return { remove: () => {} };
};

/** `active` or `background`. */
export const setAppState = (state) => appStateListeners.forEach((listener) => listener(state));

const networkListeners = [];
NetInfo.addEventListener.mockImplementation((listener) => networkListeners.push(listener));

/** `wifi`, `cellular` or `none`. */
export const setNetwork = (type) => {
  server.isUp = type !== 'none';
  networkListeners.forEach((listener) => listener({ type, isConnected: server.isUp }));
};

/** Makes `name` the account that the server knows, and gives what signing in to it returns. */
export const account = (name, fields) => {
  const user = { id: name, name, language: 'en', country: 'KE', roles: ['member'], ...fields };
  server.routes['GET /me'] = () => user;
  return { user, token: `token-of-${name}` };
};
