import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ErrorReporter, Sharing } from '../services/services';

/** The cache directory is outside backups, and Android's file provider can share from it. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createSharing(errorReporter: ErrorReporter): Sharing {
  return {
    // Android drops the `url` field, so a link belongs in `message`.
    shareText(text) {
      Share.share({ message: text }).catch(errorReporter.reportError);
    },

    // The file outlives the share sheet, because the receiving Android app may read it later.
    async shareFile({ name, mimeType, content }) {
      const directory = getExportDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      file.create({ overwrite: true });
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    },

    deleteExportedFiles() {
      const directory = getExportDirectory();
      if (directory.exists) {
        directory.delete();
      }
      return Promise.resolve();
    },
  };
}
