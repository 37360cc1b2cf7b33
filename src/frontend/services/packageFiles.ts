import {Directory, File, Paths} from 'expo-file-system';
import type {PackageFiles} from './types';

export function createPackageFiles(): PackageFiles {
  const folder = new Directory(Paths.document, 'packages');
  return {
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async write(name, bytes) {
      folder.create({idempotent: true});
      const file = new File(folder, name);
      file.create({overwrite: true});
      file.write(bytes);
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
  };
}
