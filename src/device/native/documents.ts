import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { DocumentPort, LocalFile } from '../ports';
import { nativeFiles } from './files';

/** A provider's display name can be missing, or contain a path separator. */
const COPY_FILE_NAME = 'document';

function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function rejectUnlessCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function copyToCache({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return toFilePath(copy.localUri);
  }
  if (size !== 0) {
    throw new Error(copy.copyError);
  }
  // Android refuses to copy an empty file, but the caller must judge its
  // contents.
  const path = await nativeFiles.createTemporaryPath(COPY_FILE_NAME);
  await nativeFiles.appendBytes(path, new Uint8Array());
  return path;
}

export const nativeDocuments: DocumentPort = {
  async pickFile(): Promise<LocalFile | null> {
    const documents = await pick().catch(rejectUnlessCancelled);
    if (!documents) {
      return null;
    }
    const [document] = documents;
    return {
      path: await copyToCache(document),
      name: document.name ?? COPY_FILE_NAME,
    };
  },
  async saveFile({ path, name, mimeType }) {
    const results = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: name,
      mimeType,
      copy: true,
    }).catch(rejectUnlessCancelled);
    if (results?.[0].error) {
      throw new Error(results[0].error);
    }
    return results !== null;
  },
  async shareFile({ path, mimeType }) {
    const { success } = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
