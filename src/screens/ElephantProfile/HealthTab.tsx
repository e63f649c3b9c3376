import type { ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { StatusChip } from '../../components/Chip';
import { CommandButton } from '../../components/CommandButton';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { Inline, layoutStyles } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { saveMedicalRecord } from '../../services/medical/commands';
import { listMedicalRecords } from '../../services/medical/queries';
import { MedicalRecordListRow } from '../Medical/MedicalRecordListRow';
import { CourseList } from './CourseList';
import { GrowthCharts } from './GrowthCharts';
import type { ProfileTabProps } from './ProfileSummary';

export function HealthTab({ elephant, header }: ProfileTabProps): ReactElement {
  const navigation = useAppNavigation();
  const records = usePagedQuery(listMedicalRecords, elephant.id);
  const openForm = (): void =>
    navigation.navigate('MedicalRecordForm', { elephantId: elephant.id });
  return (
    <PagedList
      state={records}
      header={
        <>
          {header}
          <Inline>
            <Inline isWrapping style={layoutStyles.fill}>
              <Text isBold>{t('medical.currentStatus')}</Text>
              <StatusChip of="health" value={elephant.healthStatus} />
            </Inline>
            <AddButton
              command={saveMedicalRecord}
              accessibleName={t('medical.add')}
              onPress={openForm}
            />
          </Inline>
          <CourseList elephant={elephant} />
          <GrowthCharts elephantId={elephant.id} />
          <Heading title={t('medical.timeline')} />
        </>
      }
      empty={
        <EmptyPrompt icon="stethoscope" message={t('medical.empty')}>
          <CommandButton
            command={saveMedicalRecord}
            icon="plus"
            label={t('medical.new')}
            onPress={openForm}
          />
        </EmptyPrompt>
      }
      renderRow={(record) => <MedicalRecordListRow record={record} />}
    />
  );
}
