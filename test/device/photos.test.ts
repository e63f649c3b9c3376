import './doubles/nativeModules';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { request } from 'react-native-permissions';
import { nativePhotos } from '../../src/device/native/photos';
import { DIRECTORIES } from './doubles/fileSystemModule';
import { selectPlatform } from './doubles/selectPlatform';

const { launchCamera, launchImageLibrary } = NativeModules.ImagePicker;
const ASSET = { base64: 'AAAA', type: 'image/jpeg', width: 1024, height: 768 };

function selectWithResponse(source, response) {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  launchPicker.mockImplementationOnce((_, callback) => callback(response));
  return nativePhotos.selectPhoto(source);
}

test.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('the camera on %s asks for %s', async (platform, permission) => {
  selectPlatform(platform);

  await selectWithResponse('camera', { assets: [ASSET] });

  expect(request).toHaveBeenCalledWith(permission);
});

test('the gallery asks for no permission', async () => {
  await selectWithResponse('gallery', { assets: [ASSET] });

  expect(request).not.toHaveBeenCalled();
});

test.each(['denied', 'blocked', 'unavailable'])(
  'the permission status %s makes the camera unavailable',
  async (status) => {
    request.mockResolvedValueOnce(status);

    expect(await nativePhotos.selectPhoto('camera')).toEqual({
      status: 'unavailable',
    });
  },
);

test('the picker is told to resize and encode the photo anew', async () => {
  await selectWithResponse('camera', { assets: [ASSET] });

  expect(launchCamera.mock.calls[0][0]).toMatchObject({
    maxWidth: 1024,
    maxHeight: 1024,
    quality: 0.7,
    saveToPhotos: false,
  });
});

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('an asset of type %s becomes a %s data URI', async (type, expectedType) => {
  expect(
    await selectWithResponse('gallery', { assets: [{ ...ASSET, type }] }),
  ).toEqual({
    status: 'selected',
    dataUri: `data:${expectedType};base64,AAAA`,
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'permission' }, 'unavailable'],
])('the response %j has the status %s', async (response, status) => {
  expect(await selectWithResponse('camera', response)).toEqual({ status });
});

test.each([
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
  [{ errorCode: 'others' }, 'no photo'],
  [{ assets: [{ ...ASSET, width: 4000 }] }, 'Could not resize'],
  [{ assets: [{ ...ASSET, width: -1, height: -1 }] }, 'Could not resize'],
])('the response %j rejects with "%s"', async (response, message) => {
  await expect(selectWithResponse('gallery', response)).rejects.toThrow(
    message,
  );
});

test('the original that the picker leaves in the cache is removed', async () => {
  const path = `${DIRECTORIES.TemporaryDirectoryPath}/rn_image_picker_lib_temp_${randomUUID()}.jpg`;
  fs.writeFileSync(path, '');

  await selectWithResponse('gallery', { assets: [ASSET] });

  expect(fs.existsSync(path)).toBe(false);
});
