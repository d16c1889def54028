import { Directory, type File } from 'expo-file-system';

/** Null when the user cancels, which the library reports as an error. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && /cancel/i.test(error.message)) return null;
    throw error;
  }
}

/** An Android document's URI ends in its id, such as `primary:Download/Trip/a.jpg`. */
export function displayName({ uri, name }: File | Directory): string {
  if (!uri.startsWith('content:')) return name;
  const id = decodeURIComponent(uri.replace(/\/$/, '').replace(/.*\//, ''));
  return id.includes('/') ? id.replace(/.*\//, '') : id.replace(/^[^:]*:/, '');
}
