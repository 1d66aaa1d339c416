import { Directory, File, Paths } from 'expo-file-system';

/** Empties the cache directory `directoryName`, and returns the path of a new file in it. */
export function prepareCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(/[/\\:?#%]/g, '_'));
}
