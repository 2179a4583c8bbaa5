import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { LOOPBACK_HOST } from '../addresses';

/** An Android emulator reaches its host's loopback interface at this address. */
const ANDROID_LOOPBACK_ALIAS = '10.0.2.2';

/** Returns the address at which this device reaches the computer that runs `npm run dev`. */
export function getDevHost(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  if (metroHost !== LOOPBACK_HOST && metroHost !== 'localhost') return metroHost;
  return Platform.OS === 'android' ? ANDROID_LOOPBACK_ALIAS : LOOPBACK_HOST;
}
