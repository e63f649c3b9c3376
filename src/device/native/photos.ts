import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  MAX_PHOTO_SIZE,
  PHOTO_QUALITY,
  type PhotoPort,
  type PhotoResult,
} from '../ports';
import { removePhotoFiles } from './files';

/**
 * A quality below 1 makes the picker encode the photo anew, which drops its GPS
 * position.
 */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIZE,
  maxHeight: MAX_PHOTO_SIZE,
  quality: PHOTO_QUALITY,
  includeBase64: true,
};

/** The picker never asks on Android, and never reports a denial on iOS. */
async function requestCameraAccess(): Promise<boolean> {
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return (await request(permission)) === RESULTS.GRANTED;
}

function toPhotoResult({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): PhotoResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission' || errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const { base64, type, width = 0, height = 0 } = assets?.[0] ?? {};
  if (!base64) {
    throw new Error(errorMessage ?? 'The image picker returned no photo');
  }
  // The picker returns the original file if it cannot decode or resize it.
  const longerSide = Math.max(width, height);
  if (longerSide <= 0 || longerSide > MAX_PHOTO_SIZE) {
    throw new Error(
      `Could not resize the photo: type=${type}, width=${width}, height=${height}`,
    );
  }
  // iOS reports `image/jpg`, and Android keeps the source's type for a file
  // that it wrote as JPEG.
  const mimeType =
    type === 'image/png' || type === 'image/gif' ? type : 'image/jpeg';
  return { status: 'selected', dataUri: `data:${mimeType};base64,${base64}` };
}

/** The system's gallery picker needs no permission on either platform. */
export const nativePhotos: PhotoPort = {
  async selectPhoto(source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { status: 'unavailable' };
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    await removePhotoFiles();
    return toPhotoResult(response);
  },
};
