import {openSettings, openURL} from 'expo-linking';
import type {Links} from './types';

export function createLinks(): Links {
  return {
    // iOS rejects when the user cancels a call.
    open: url => openURL(url).catch(() => false),
    openSettings: () => void openSettings(),
  };
}
