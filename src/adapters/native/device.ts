import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import type { Device } from '../device';

export const nativeDevice: Device = {
  generateId: randomUUID,
  getName: () =>
    [...(Constants.deviceName?.trim() || Platform.OS)]
      .slice(0, fieldLimits.SignInRequest.deviceName.max)
      .join(''),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegionCode: () => getLocales()[0].regionCode,
};
