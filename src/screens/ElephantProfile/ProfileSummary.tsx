import type { ReactElement, ReactNode } from 'react';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { PhotoButton } from '../../components/PhotoButton';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatAge } from '../../rules/elephants';
import type { Elephant } from '../../types/elephants';
import { joinDetails } from '../../utils/text';
import { ElephantStatusChip } from '../Elephants/ElephantListRow';

export interface ProfileTabProps {
  elephant: Elephant;
  /** The summary and the tabs, which scroll with the tab's content. */
  header: ReactNode;
}

const PHOTO_SIZE = 88;

export function ProfileSummary({
  elephant,
}: {
  elephant: Elephant;
}): ReactElement {
  const { photoUri, idTag, sex, herd } = elephant;
  const age = t('elephants.age', { age: formatAge(elephant, useToday()) });
  return (
    <Inline gap="md">
      {photoUri ? (
        <PhotoButton photoUri={photoUri} size={PHOTO_SIZE} />
      ) : (
        <Thumbnail icon="elephant" size={PHOTO_SIZE} />
      )}
      <Stack gap="xs" style={layoutStyles.fill}>
        <Text variant="heading">{idTag}</Text>
        <Text variant="detail" isMuted>
          {joinDetails(
            sex !== 'unknown' && getEnumLabel('sex', sex),
            age,
            herd,
          )}
        </Text>
        <Inline>
          <ElephantStatusChip elephant={elephant} />
        </Inline>
      </Stack>
    </Inline>
  );
}
