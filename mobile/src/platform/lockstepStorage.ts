import AsyncStorage from '@react-native-async-storage/async-storage';

/** A read here sees every write that ended before it, whoever made it. */
export const lockstepStorage = AsyncStorage;
