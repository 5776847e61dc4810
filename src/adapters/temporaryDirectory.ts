import { Directory, Paths } from 'expo-file-system';

/** Holds every picked copy and extracted entry, and nothing else. It may not exist yet. */
export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary-files');
}
