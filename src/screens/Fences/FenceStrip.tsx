import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Legend } from '../../components/charts/Legend';
import { type Segment, SegmentBar } from '../../components/charts/SegmentBar';
import { listStatusOptions } from '../../components/statusOptions';
import { STATUS_STYLES } from '../../theme/statusStyles';
import { FENCE_STATUSES, type FenceSegment } from '../../types/fences';
import { groupBy, sumBy } from '../../utils/collections';
import { formatLength } from './FenceListRow';

/** Above this many sections, neighbours of one status are drawn as one. */
const MAX_SEPARATE_SECTIONS = 48;

/** The whole fence in name order, sized by length and coloured by status. */
export function FenceStrip({
  sections,
}: {
  sections: readonly FenceSegment[];
}): ReactElement {
  const segments: Segment[] = [];
  for (const { currentStatus, lengthKm } of sections) {
    const { tone } = STATUS_STYLES.fenceStatus[currentStatus];
    const previous = segments.at(-1);
    if (sections.length > MAX_SEPARATE_SECTIONS && previous?.tone === tone) {
      previous.value += lengthKm;
    } else {
      segments.push({ tone, value: lengthKm });
    }
  }
  const sectionsByStatus = groupBy(
    sections,
    ({ currentStatus }) => currentStatus,
  );
  const legend = listStatusOptions('fenceStatus', FENCE_STATUSES).flatMap(
    ({ value, tone, label }) => {
      const group = sectionsByStatus.get(value);
      return group
        ? {
            tone,
            label: `${label} ${formatLength(sumBy(group, ({ lengthKm }) => lengthKm))}`,
          }
        : [];
    },
  );
  return (
    <Card>
      <SegmentBar segments={segments} height={24} />
      <Legend entries={legend} />
    </Card>
  );
}
