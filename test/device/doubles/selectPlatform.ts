import { NativeModules, Platform } from 'react-native';
import { AndroidSqliteModule, IosSqliteModule } from './sqliteModules';

export const PLATFORMS = ['android', 'ios'];

export function selectPlatform(platform) {
  Platform.OS = platform;
  NativeModules.SQLite =
    platform === 'ios' ? new IosSqliteModule() : new AndroidSqliteModule();
}
