import { readFileSync } from 'node:fs';
import axios from 'axios';
import { Uniwind } from 'uniwind';
import { handleRequest, resetMockServer } from './mock-server';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mock-bottom-sheet').mockBottomSheet);
// Testing Library would add an icon's glyph to the accessible name of its button, although the icon is `aria-hidden`.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => Object.assign(() => null, { font: {} }));
// MMKV uses its in-memory implementation under Jest, but still imports the native bridge.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-haptics');
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `porchlight://${path}`,
}));
jest.mock('socket.io-client', () => ({ io: jest.requireActual('./mock-server').createMockSocket }));

axios.defaults.adapter = handleRequest;

// Metro compiles global.css and Jest does not, so the colour tokens are registered here.
const stylesheet = readFileSync(require.resolve('../global.css'), 'utf8');
for (const [, theme, declarations] of stylesheet.matchAll(/@variant (\w+) \{([^}]*)\}/g))
  Uniwind.updateCSSVariables(theme, Object.fromEntries(Array.from(declarations.matchAll(/(--[\w-]+): (.+);/g), ([, name, value]) => [name, value])));

beforeEach(resetMockServer);
