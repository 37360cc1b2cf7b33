import {EXPORT_FILE_NAME, type DataExport} from './dataExportTypes';

export function createDataExport(): DataExport {
  let url = '';
  const discard = (): void => URL.revokeObjectURL(url);
  return {
    discard,
    async offer(json) {
      discard();
      url = URL.createObjectURL(new Blob([json], {type: 'application/json'}));
      const link = document.createElement('a');
      link.href = url;
      link.download = EXPORT_FILE_NAME;
      link.click();
    },
  };
}
