// Registers doubles under the libraries' real JavaScript. Import it before any
// adapter.
import { NativeModules, Platform } from 'react-native';
import { fileSystemModule, resetSandbox } from './fileSystemModule';

// Unlike the library itself, its mock defines the permissions of both
// platforms.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

Object.assign(NativeModules, {
  ReactNativeFs: fileSystemModule,
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  resetSandbox();
  Platform.OS = 'android';
});
