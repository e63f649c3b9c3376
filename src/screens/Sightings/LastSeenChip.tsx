import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import type { ElephantSummary } from '../../types/elephants';
import { countDaysBetween, toLocalDate } from '../../utils/dates';

const LONG_ABSENCE_DAYS = 30;

export function LastSeenChip({
  elephant: { lastContactAt },
}: {
  elephant: ElephantSummary;
}): ReactElement {
  const today = useToday();
  if (!lastContactAt) {
    return (
      <Chip tone="orange" icon="eye-off-outline" label={t('sightings.never')} />
    );
  }
  const count = countDaysBetween(toLocalDate(lastContactAt), today);
  return (
    <Chip
      tone={count >= LONG_ABSENCE_DAYS ? 'orange' : 'stone'}
      icon="binoculars"
      label={count > 0 ? t('sightings.daysAgo', { count }) : t('common.today')}
    />
  );
}
