import type { Device, FilePort, OutgoingFile } from '../device/ports';
import { JobCancelledError } from './ProgressReporter';

export type DeliveryMethod = 'share' | 'save';

/** Runs `write` on a new temporary path. A failure leaves no file behind. */
export async function writeTemporaryFile(
  files: FilePort,
  description: Omit<OutgoingFile, 'path'>,
  write: (path: string) => Promise<unknown>,
): Promise<OutgoingFile> {
  const path = await files.createTemporaryPath(description.name);
  try {
    await write(path);
    return { ...description, path };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/**
 * Hands a temporary file to the system, and throws `JobCancelledError` if the
 * user dismisses its dialog. A shared file stays until the next start, because
 * the receiving app may read it later.
 */
export async function deliverFile(
  { documents, files }: Device,
  file: OutgoingFile,
  method: DeliveryMethod,
): Promise<void> {
  let isDelivered = false;
  try {
    isDelivered = await (method === 'share'
      ? documents.shareFile(file)
      : documents.saveFile(file));
  } finally {
    if (!isDelivered || method === 'save') {
      await files.remove(file.path);
    }
  }
  if (!isDelivered) {
    throw new JobCancelledError(
      `The user dismissed the dialog for method=${method}`,
    );
  }
}
