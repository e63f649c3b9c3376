import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { listRecentLocations } from '../../services/incidents/queries';
import { Inline, Stack } from '../layout';
import { Pill } from '../Pill';
import { TextField } from './TextField';
import { type FieldProps, useField } from './useField';

/** A place in free text, with recent places one tap away. */
export function LocationField<Values extends FieldValues>(
  props: FieldProps<Values, string | undefined>,
): ReactElement {
  const { value, setValue } = useField<Values, string | undefined>(props);
  const { data: locations = [] } = useLiveQuery(listRecentLocations);
  return (
    <Stack gap="sm">
      <TextField {...props} />
      {locations.length > 0 && (
        <Inline
          isWrapping
          role="group"
          aria-label={t('incidents.recentPlaces')}
        >
          {locations.map((location) => (
            <Pill
              key={location}
              label={location}
              isSelected={location === value}
              onPress={() => setValue(location)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
