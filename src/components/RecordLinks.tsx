import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';

interface Props {
  elephantId: string | null;
  elephantName: string | null;
  fenceId?: string | null;
  fenceName?: string | null;
}

/** Buttons that open a record's linked elephant and fence section. */
export function RecordLinks({
  record: { elephantId, elephantName, fenceId, fenceName },
}: {
  record: Props;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {elephantId ? (
        <Button
          icon="elephant"
          label={elephantName ?? ''}
          onPress={() => navigation.push('ElephantProfile', { id: elephantId })}
        />
      ) : null}
      {fenceId ? (
        <Button
          icon="fence"
          label={fenceName ?? ''}
          onPress={() => navigation.push('Fence', { id: fenceId })}
        />
      ) : null}
    </>
  );
}
