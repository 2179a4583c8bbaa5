import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharingService {
  /** Opens the share sheet with a CSV file. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** The receiving app can read a file after the sheet closes, so files remain until this call. */
  deleteSharedFiles(): Promise<void>;
}

export function createFileSharingService(): FileSharingService {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  return {
    async shareCsv(fileName, content) {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
    async deleteSharedFiles() {
      if (exportDirectory.exists) exportDirectory.delete();
    },
  };
}
