import { Directory } from 'expo-file-system';

/** Null when the user cancels, which the library reports as an error. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && /cancel/i.test(error.message)) return null;
    throw error;
  }
}

/** An Android folder's URI ends in its id, such as `primary:Download/Trip`. */
export function folderName({ uri, name }: Directory): string {
  if (!uri.startsWith('content:')) return name;
  const id = decodeURIComponent(uri.replace(/\/$/, '').replace(/.*\//, ''));
  return id.replace(id.includes('/') ? /.*\// : /^[^:]*:/, '') || 'Folder';
}
