import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// IndexedDB. Each tab caches localStorage, and hears of another's write late.
export const lockstepStorage = createAsyncStorage('lockstep');
