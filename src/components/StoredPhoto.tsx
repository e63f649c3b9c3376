import type { ReactElement } from 'react';
import { Image, type ImageResizeMode, StyleSheet } from 'react-native';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import { findPhotoData } from '../services/photos';
import { Icon } from './Icon';

interface Props {
  photoUri: string;
  resizeMode: ImageResizeMode;
}

/** Fills its parent. It reads its own bytes, so list queries carry none. */
export function StoredPhoto({
  photoUri,
  resizeMode,
}: Props): ReactElement | null {
  const { data, error } = useLiveQuery(findPhotoData, photoUri);
  if (data) {
    return (
      <Image
        aria-label={t('photos.photo')}
        source={{ uri: data }}
        resizeMode={resizeMode}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return data === null || error ? <Icon name="image-broken-variant" /> : null;
}
