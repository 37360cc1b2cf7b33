import {Asset} from 'expo-asset';
import page from '../../../generated/reliefPage.html';

/** The `file://` address of the relief map's page, which Android must first copy out of the app. */
export async function locateReliefPage(): Promise<string> {
  const {localUri, uri} = await Asset.fromModule(page).downloadAsync();
  return localUri ?? uri;
}
