import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {EXPORT_FILE_NAME, type DataExport} from './dataExportTypes';

export function createDataExport(): DataExport {
  const file = new File(Paths.cache, EXPORT_FILE_NAME);
  const discard = (): void => {
    if (file.exists) file.delete();
  };
  return {
    discard,
    async offer(json) {
      try {
        file.create({overwrite: true});
        file.write(json);
        await shareAsync(file.uri, {
          mimeType: 'application/json',
          UTI: 'public.json',
        });
      } finally {
        discard();
      }
    },
  };
}
