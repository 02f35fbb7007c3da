import { randomUUID } from 'expo-crypto';
import { deviceClock } from './clock';
import { lightTap } from './haptics';
import { deviceStorage } from './storage/keyValueStore';

export const deviceServices = {
  clock: deviceClock,
  newId: (): string => randomUUID(),
  lightTap,
  storage: deviceStorage,
};

/** The outside world. Thunks get it as their third argument, so a test can swap any part. */
export type Services = typeof deviceServices;
