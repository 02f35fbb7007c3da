import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

export const deviceStorage: KeyValueStore = AsyncStorage;
