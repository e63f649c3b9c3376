import type { FilePort } from '../../src/device/ports';
import { createId } from '../../src/utils/ids';

export function createMemoryFiles(): FilePort {
  const chunksByPath = new Map<string, BlobPart[]>();

  function getBlob(path: string): Blob {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`No file at path=${path}`);
    }
    return new Blob(chunks);
  }

  return {
    createTemporaryPath: async (fileName) => `${createId()}/${fileName}`,
    async appendBytes(path, bytes) {
      const chunks = chunksByPath.get(path) ?? [];
      chunks.push(bytes.slice());
      chunksByPath.set(path, chunks);
    },
    readBytes: async (path) =>
      new Uint8Array(await getBlob(path).arrayBuffer()),
    readHeader: async (path, byteCount) =>
      new Uint8Array(await getBlob(path).slice(0, byteCount).arrayBuffer()),
    getSize: async (path) => getBlob(path).size,
    async remove(path) {
      chunksByPath.delete(path);
    },
    clearTemporaryFiles: async () => chunksByPath.clear(),
  };
}
