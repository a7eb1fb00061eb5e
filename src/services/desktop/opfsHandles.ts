/** Resolves paths in the origin private file system (OPFS). */

export function splitPath(path: string): { directoryPath: string; name: string } {
  const index = path.lastIndexOf('/');
  return { directoryPath: path.slice(0, Math.max(index, 0)), name: path.slice(index + 1) };
}

export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { directoryPath, name } = splitPath(path);
  const directory = await getDirectoryHandle(directoryPath, options);
  return directory.getFileHandle(name, options);
}

/** Resolves to null when `operation` fails because its file or directory does not exist. */
export async function allowMissing<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}
