import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import { t } from '../i18n';
import { Button } from './Button';
import { DialogBody } from './dialog/DialogBody';
import { StoredPhoto } from './StoredPhoto';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

interface Props {
  photoUri: string;
  size?: number;
  onRemove?: () => void;
}

/** A thumbnail that opens the photo at full size. */
export function PhotoButton({ photoUri, size, onRemove }: Props): ReactElement {
  const { dialogs } = useAppStores();

  async function showPhoto(): Promise<void> {
    const shouldRemove = await dialogs.showContent<true>(
      t('photos.photo'),
      (close) => (
        <DialogBody>
          <View style={styles.photo}>
            <StoredPhoto photoUri={photoUri} resizeMode="contain" />
          </View>
          {onRemove && (
            <Button
              variant="dangerOutline"
              icon="trash-can-outline"
              label={t('photos.remove')}
              onPress={() => close(true)}
            />
          )}
        </DialogBody>
      ),
    );
    if (shouldRemove) {
      onRemove?.();
    }
  }

  return (
    <Touchable aria-label={t('photos.view')} onPress={showPhoto}>
      <Thumbnail icon="image-outline" photoUri={photoUri} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, width: '100%' } });
