import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {EXPORT_FILE_NAME, type DataExport} from './dataExportTypes';

export function createDataExport(): DataExport {
  const file = new File(Paths.cache, EXPORT_FILE_NAME);
  return {
    async offer(json) {
      file.create({overwrite: true});
      file.write(json);
      // Android answers once an app is chosen, which may read the file much later. So it stays.
      await shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
      });
    },
    discard() {
      if (file.exists) file.delete();
    },
  };
}
