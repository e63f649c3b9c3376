import { memo } from 'react';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatDateTime } from '../../i18n/format';
import type { MedicalRecordRow } from '../../types/medical';
import { joinDetails } from '../../utils/text';

export const MedicalRecordListRow = memo(function Row({
  record,
  showsElephant,
}: {
  record: MedicalRecordRow;
  showsElephant?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={joinDetails(
        showsElephant && record.elephantName,
        getEnumLabel('medicalType', record.type),
      )}
      subtitle={joinDetails(
        formatDateTime(record.date, useNow()),
        record.weightKg !== null && `${record.weightKg} ${t('units.kg')}`,
        record.authorName,
      )}
      note={record.findings || record.treatment}
      badge={<StatusChip of="health" value={record.statusAfter} />}
      onPress={() => navigation.navigate('MedicalRecord', { id: record.id })}
    />
  );
});
