import {Asset} from 'expo-asset';
import page from '../../../generated/reliefPage.html';

/** The `file://` address of the relief map's page, which Android must first copy out of the app. */
export async function locateReliefPage(): Promise<string> {
  const asset = Asset.fromModule(page);
  // Android may have purged its copy since, which only the native side checks.
  asset.downloaded = false;
  const {localUri, uri} = await asset.downloadAsync();
  return localUri ?? uri;
}
