import { Platform } from 'react-native';
import { createTagReader } from '../nfc/tag-reader';
import { createAndroidNfcDriver } from './nfc-driver-android';
import { iosNfcDriver } from './nfc-driver-ios';

export function createNfcReader() {
  return createTagReader(Platform.OS === 'ios' ? iosNfcDriver : createAndroidNfcDriver());
}
