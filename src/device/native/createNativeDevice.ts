import AsyncStorage from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../ports';
import { nativeClock } from './clock';
import { createNativeDatabases } from './databases';
import { nativeDocuments } from './documents';
import { nativeFiles } from './files';
import { nativeKeystore } from './keystore';
import { nativePhotos } from './photos';

export function createNativeDevice(): Device {
  return {
    databases: createNativeDatabases(),
    keystore: nativeKeystore,
    settings: AsyncStorage,
    files: nativeFiles,
    documents: nativeDocuments,
    photos: nativePhotos,
    clock: nativeClock,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
