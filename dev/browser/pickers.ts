import {
  type DocumentPort,
  type FilePort,
  MAX_PHOTO_SIZE,
  type OutgoingFile,
  PHOTO_QUALITY,
  type PhotoPort,
} from '../../src/device/ports';

function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/**
 * The file chooser stands in for the document picker, and a download for saving
 * and sharing.
 */
export function createBrowserDocuments(files: FilePort): DocumentPort {
  async function downloadFile({
    path,
    name,
    mimeType,
  }: OutgoingFile): Promise<boolean> {
    const bytes = await files.readBytes(path);
    const href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  }

  return {
    async pickFile() {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      const path = await files.createTemporaryPath(file.name);
      await files.appendBytes(path, new Uint8Array(await file.arrayBuffer()));
      return { path, name: file.name };
    },
    saveFile: downloadFile,
    shareFile: downloadFile,
  };
}

/** Drawing to a canvas also drops the GPS position. */
async function downsizePhoto(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIZE / Math.max(image.width, image.height),
  );
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY);
}

/**
 * Both sources open the file chooser. The site's camera permission stands in
 * for the phone's.
 */
export const browserPhotos: PhotoPort = {
  async selectPhoto(source) {
    const permission = await navigator.permissions.query({ name: 'camera' });
    if (source === 'camera' && permission.state === 'denied') {
      return { status: 'unavailable' };
    }
    const file = await chooseFile('image/*');
    return file
      ? { status: 'selected', dataUri: await downsizePhoto(file) }
      : { status: 'cancelled' };
  },
};
