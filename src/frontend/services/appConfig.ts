import Constants from 'expo-constants';
import {getLocales} from 'expo-localization';
import {getVersion} from 'react-native-device-info';
import * as v from 'valibot';
import type {AppConfig} from './types';

const Extra = v.object({serverUrl: v.string(), variant: v.string()});

export function readAppConfig(): AppConfig {
  const {serverUrl, variant} = v.parse(Extra, Constants.expoConfig?.extra);
  return {
    serverUrl,
    appVersion: getVersion(),
    allowsPretendPosition: variant === 'development',
    locales: () => getLocales().map(locale => locale.languageTag),
  };
}
