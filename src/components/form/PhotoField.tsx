import { type ReactElement, useContext, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { PhotoSource } from '../../device/ports';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { addDraftPhoto } from '../../services/drafts/commands';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Inline, layoutStyles, Stack } from '../layout';
import { PhotoButton } from '../PhotoButton';
import { Thumbnail } from '../Thumbnail';
import { DraftContext } from './FormPage';
import { type FieldProps, useField } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<
  Values,
  string[]
> {
  /** With a limit of one, a new photo replaces the old. */
  maxCount: number;
}

export function PhotoField<Values extends FieldValues>({
  maxCount,
  ...props
}: Props<Values>): ReactElement {
  const { services, commands } = useAppStores();
  const draft = useContext(DraftContext);
  const { value: photoUris, setValue } = useField<Values, string[]>(props);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isFull = maxCount > 1 && photoUris.length >= maxCount;

  async function addPhoto(source: PhotoSource): Promise<void> {
    // Android may kill the app behind the camera, so the draft is written
    // first.
    const draftId = await draft?.save();
    if (!draftId) {
      return;
    }
    const result = await services.device.photos.selectPhoto(source);
    setIsUnavailable(result.status === 'unavailable');
    const stored =
      result.status === 'selected' &&
      (await commands.run(addDraftPhoto, { draftId, dataUri: result.dataUri }));
    if (stored) {
      const nextPhotoUris = [...photoUris, stored.value].slice(-maxCount);
      await draft?.save({ [props.name]: nextPhotoUris });
      setValue(nextPhotoUris);
    }
  }

  return (
    <Stack gap="sm" role="group" aria-label={props.label}>
      <Inline isWrapping>
        {photoUris.length === 0 && (
          <Thumbnail
            icon={maxCount === 1 ? 'elephant' : 'image-multiple-outline'}
          />
        )}
        {photoUris.map((photoUri) => (
          <PhotoButton
            key={photoUri}
            photoUri={photoUri}
            onRemove={() =>
              setValue(photoUris.filter((other) => other !== photoUri))
            }
          />
        ))}
        <Button
          icon="camera-outline"
          label={t('photos.camera')}
          isDisabled={isFull}
          style={layoutStyles.grow}
          onPress={() => addPhoto('camera')}
        />
        <Button
          icon="image-outline"
          label={t('photos.gallery')}
          isDisabled={isFull}
          style={layoutStyles.grow}
          onPress={() => addPhoto('gallery')}
        />
      </Inline>
      {isFull && (
        <Banner
          tone="blue"
          icon="information-outline"
          message={t('photos.full', { maxCount })}
        />
      )}
      {isUnavailable && (
        <Banner
          tone="amber"
          icon="camera-off-outline"
          message={t('photos.unavailable')}
        />
      )}
    </Stack>
  );
}
