// What a phone gives the app before it starts, apart from the modules in test/fakes.
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { PhoneRequest } from './PhoneRequest';

globalThis.FormData = PhoneFormData;
globalThis.XMLHttpRequest = PhoneRequest;

// The drawer library still reads InteractionManager, of which React Native would warn in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default: () => {} }));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Nothing has a size here. A tall list of short rows makes FlashList draw a whole page.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
