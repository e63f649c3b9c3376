import './doubles/nativeModules';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { nativeDocuments } from '../../src/device/native/documents';
import { PLATFORMS, selectPlatform } from './doubles/selectPlatform';

const { RNDocumentPicker: picker, RNShare: share } = NativeModules;
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const FILE = {
  path: '/cache/export #1.zip',
  name: 'export #1.zip',
  mimeType: 'application/zip',
};
const FILE_URI = 'file:///cache/export%20%231.zip';

describe('pickFile', () => {
  function mockPickedDocument(size, copyResult) {
    picker.pick.mockResolvedValueOnce([
      { uri: 'content://documents/7', name: 'herd.csv', size },
    ]);
    picker.keepLocalCopy.mockResolvedValueOnce([copyResult]);
  }

  test('returns the decoded path of the copy and the original name', async () => {
    mockPickedDocument(10, {
      status: 'success',
      localUri: 'file:///My%20Cache/document',
    });

    expect(await nativeDocuments.pickFile()).toEqual({
      path: '/My Cache/document',
      name: 'herd.csv',
    });
  });

  test('resolves to null on cancel', async () => {
    picker.pick.mockRejectedValueOnce(CANCELLATION);

    expect(await nativeDocuments.pickFile()).toBeNull();
  });

  test('rejects if the picker fails', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    picker.pick.mockRejectedValueOnce(error);

    await expect(nativeDocuments.pickFile()).rejects.toBe(error);
  });

  test('rejects if the copy fails', async () => {
    mockPickedDocument(10, { status: 'error', copyError: 'ENOSPC' });

    await expect(nativeDocuments.pickFile()).rejects.toThrow('ENOSPC');
  });

  test('returns an empty file that Android refuses to copy', async () => {
    mockPickedDocument(0, { status: 'error', copyError: 'No data was copied' });

    const { path } = await nativeDocuments.pickFile();

    expect(fs.statSync(path).size).toBe(0);
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  const showSaveDialog =
    platform === 'ios' ? picker.writeDocuments : picker.saveDocument;

  beforeEach(() => selectPlatform(platform));

  test('saveFile saves a copy of the file', async () => {
    picker.writeDocuments.mockResolvedValueOnce([{ error: null }]);

    expect(await nativeDocuments.saveFile(FILE)).toBe(true);
    expect(showSaveDialog).toHaveBeenCalledWith({
      sourceUris: [FILE_URI],
      fileName: FILE.name,
      mimeType: FILE.mimeType,
      copy: true,
    });
  });

  test('saveFile resolves to false on cancel', async () => {
    showSaveDialog.mockRejectedValueOnce(CANCELLATION);

    expect(await nativeDocuments.saveFile(FILE)).toBe(false);
  });

  test('saveFile rejects if the result reports a failed write', async () => {
    picker.writeDocuments.mockResolvedValueOnce([{ error: 'No output' }]);

    await expect(nativeDocuments.saveFile(FILE)).rejects.toThrow('No output');
  });

  test('shareFile shares the file by its URI', async () => {
    share.open.mockResolvedValueOnce({ success: true });

    expect(await nativeDocuments.shareFile(FILE)).toBe(true);
    expect(share.open.mock.calls[0][0]).toMatchObject(
      platform === 'ios' ? { urls: [FILE_URI] } : { url: FILE_URI },
    );
  });

  test('shareFile resolves to false if the sheet is dismissed', async () => {
    share.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    expect(await nativeDocuments.shareFile(FILE)).toBe(false);
  });

  test('shareFile rejects if the sheet fails', async () => {
    share.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(nativeDocuments.shareFile(FILE)).rejects.toThrow(
      'not_available',
    );
  });
});
