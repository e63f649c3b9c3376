import { memo } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { formatAge } from '../../rules/elephants';
import type { ElephantSummary } from '../../types/elephants';
import { joinDetails } from '../../utils/text';

/** The health status of an active elephant, or else its life status. */
export function ElephantStatusChip({
  elephant: { lifeStatus, healthStatus },
}: {
  elephant: ElephantSummary;
}): ReactElement {
  return lifeStatus === 'active' ? (
    <StatusChip of="health" value={healthStatus} />
  ) : (
    <StatusChip of="lifeStatus" value={lifeStatus} />
  );
}

interface Props {
  elephant: ElephantSummary;
  /** Replaces the status chip. */
  badge?: ReactNode;
  action?: ReactNode;
}

export const ElephantListRow = memo(function Row({
  elephant,
  badge = <ElephantStatusChip elephant={elephant} />,
  action,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const navigation = useAppNavigation();
  const { id, name, idTag, herd, photoUri } = elephant;
  return (
    <ListRow
      icon="elephant"
      photoUri={photoUri}
      title={name}
      subtitle={joinDetails(idTag, formatAge(elephant, useToday()), herd)}
      badge={badge}
      action={action}
      onPress={() => navigation.push('ElephantProfile', { id })}
    >
      {children}
    </ListRow>
  );
});
