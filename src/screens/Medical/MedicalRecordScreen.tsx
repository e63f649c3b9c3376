import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { StatusChip } from '../../components/Chip';
import { CommandButton } from '../../components/CommandButton';
import { LabeledValue } from '../../components/LabeledValue';
import { Inline } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { RecordActions } from '../../components/RecordActions';
import { RecordLinks } from '../../components/RecordLinks';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatDateTime, formatList, formatQuantity } from '../../i18n/format';
import { saveTreatmentCourse } from '../../services/care/planCommands';
import { deleteMedicalRecord } from '../../services/medical/commands';
import { findMedicalRecord } from '../../services/medical/queries';
import type { MedicalRecordDetail } from '../../types/medical';

function MedicalRecordPage({
  record,
}: {
  record: MedicalRecordDetail;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, elephantId, weightKg, bodyCondition } = record;
  return (
    <Page title={getEnumLabel('medicalType', record.type)}>
      <ScrollBody>
        <Card>
          <Inline>
            <StatusChip of="health" value={record.statusAfter} />
          </Inline>
          <LabeledValue
            label={t('common.date')}
            value={formatDateTime(record.date, useNow())}
          />
          <LabeledValue
            label={t('medical.weight')}
            value={weightKg !== null && `${weightKg} ${t('units.kg')}`}
          />
          <LabeledValue
            label={t('medical.bodyCondition')}
            value={
              bodyCondition !== null &&
              t('medical.score', { score: bodyCondition })
            }
          />
          <LabeledValue label={t('medical.findings')} value={record.findings} />
          <LabeledValue
            label={t('medical.treatment')}
            value={record.treatment}
          />
          <LabeledValue
            label={t('medical.medicines')}
            value={formatList(
              record.medicines,
              ({ itemName, qty, unit }) =>
                `${itemName}, ${formatQuantity(qty, unit)}`,
            )}
          />
          <LabeledValue label={t('medical.vetName')} value={record.vetName} />
          <LabeledValue
            label={t('common.loggedBy')}
            value={record.authorName}
          />
          <RecordLinks record={record} />
        </Card>
        <CommandButton
          command={saveTreatmentCourse}
          variant="primary"
          icon="pill"
          label={t('care.startCourse')}
          onPress={() =>
            navigation.navigate('CourseForm', {
              elephantId,
              medicalRecordId: id,
            })
          }
        />
        <RecordActions
          id={id}
          deleteCommand={deleteMedicalRecord}
          onEdit={() =>
            navigation.navigate('MedicalRecordForm', { id, elephantId })
          }
        />
      </ScrollBody>
    </Page>
  );
}

export function MedicalRecordScreen({
  route,
}: ScreenProps<'MedicalRecord'>): ReactElement {
  return (
    <RecordLoader query={findMedicalRecord} id={route.params.id}>
      {(record) => <MedicalRecordPage record={record} />}
    </RecordLoader>
  );
}
