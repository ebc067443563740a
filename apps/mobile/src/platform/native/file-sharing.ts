import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../ports/file-sharing';

const getDirectory = (): Directory => new Directory(Paths.cache, 'generated');

/** Returns a file in the generated files' directory that does not exist yet. */
function prepareFile(fileName: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export function createNativeFileSharing(): FileSharing {
  return {
    async writeFile(fileName, content) {
      const file = prepareFile(fileName);
      file.create();
      file.write(content);
      return file.uri;
    },
    async moveFile(temporaryUri, fileName) {
      const file = prepareFile(fileName);
      await new File(temporaryUri).move(file);
      return file.uri;
    },
    share: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
    async deleteGeneratedFiles() {
      const directory = getDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
