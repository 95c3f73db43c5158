import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Persistence } from 'firebase/auth';

declare module 'firebase/auth' {
  /** In the SDK's React Native build, but missing from its types. */
  export function getReactNativePersistence(storage: AsyncStorageStatic): Persistence;
}
