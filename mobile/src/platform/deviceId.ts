import { getUniqueId } from 'react-native-device-info';

export function readDeviceId(): Promise<string> {
  return getUniqueId();
}
