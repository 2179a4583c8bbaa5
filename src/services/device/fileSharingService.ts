import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharingService {
  /** Opens the share sheet with a CSV file. */
  shareCsv(fileName: string, content: string): Promise<void>;
}

export function createFileSharingService(): FileSharingService {
  return {
    async shareCsv(fileName, content) {
      // The receiving app can read the file after the sheet closes, so it stays in the cache.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
  };
}
