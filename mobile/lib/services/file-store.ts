import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

interface StoredFile {
  path: string;
  sizeBytes: number;
}

interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Persistent files at relative paths such as `courses/<id>/package.json`. Writes are atomic. */
export interface FileStore {
  /** Rejects on a network failure or a non-2xx status, and leaves `path` unchanged. */
  download(url: string, path: string, options?: DownloadOptions): Promise<void>;
  /** A URI for images, video and sharing, or null if the file is missing. Valid until restart. */
  getUri(path: string): Promise<string | null>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Lists the files under `directory`, recursively. */
  list(directory: string): Promise<StoredFile[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  delete(path: string): Promise<void>;
}

async function replaceFile(path: string, write: (file: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
  const temporaryUri = temporaryFile.uri;
  try {
    await write(temporaryFile);
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // Synchronous, so that no other JavaScript observes the path while it is being replaced.
    temporaryFile.moveSync(destination, { overwrite: true });
  } finally {
    const partialFile = new File(temporaryUri);
    if (partialFile.exists) partialFile.delete();
  }
}

function listFiles(directory: Directory, path: string): StoredFile[] {
  return directory.list().flatMap((entry) => {
    const entryPath = `${path}/${entry.name}`;
    return entry instanceof Directory
      ? listFiles(entry, entryPath)
      : [{ path: entryPath, sizeBytes: entry.size }];
  });
}

export const deviceFileStore: FileStore = {
  download: (url, path, options) =>
    replaceFile(path, (file) => File.downloadFileAsync(url, file, options)),

  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },

  writeText: (path, text) => replaceFile(path, (file) => file.write(text)),

  async list(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? listFiles(directory, path) : [];
  },

  async delete(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
