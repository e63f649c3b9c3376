import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormPage } from '../../components/form/FormPage';
import { ItemQuantityField } from '../../components/form/ItemQuantityField';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { Columns } from '../../components/layout';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { RecordActions } from '../../components/RecordActions';
import { useCommandForm } from '../../hooks/useAppForm';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { toNumberText, toQuantityText } from '../../rules/fields';
import {
  deleteTreatmentCourse,
  saveTreatmentCourse,
  stopTreatmentCourse,
} from '../../services/care/planCommands';
import { findTreatmentCourse } from '../../services/care/queries';
import { MEDICINE_OPTIONS } from '../../services/optionSources';
import type { TreatmentCourse } from '../../types/care';
import { createId } from '../../utils/ids';
import { TimesField } from './TimesField';

function CourseForm({
  course,
  params: { elephantId, medicalRecordId = null },
}: {
  course: TreatmentCourse | null;
  params: { elephantId: string; medicalRecordId?: string | null };
}): ReactElement {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const openHealthTab = (): void =>
    navigation.popTo('ElephantProfile', { id: elephantId, tab: 'health' });
  const form = useCommandForm(
    saveTreatmentCourse,
    {
      id: course?.id ?? createId(),
      elephantId,
      medicalRecordId,
      itemId: course?.itemId ?? null,
      qty: toQuantityText(course?.qty),
      times: course?.times ?? [],
      dayCount: toNumberText(course?.dayCount),
    },
    openHealthTab,
  );
  const { control } = form;

  async function stopCourse(id: string): Promise<void> {
    if (await commands.run(stopTreatmentCourse, { id })) {
      form.markSaved();
      openHealthTab();
    }
  }

  return (
    <FormPage
      form={form}
      title={t('care.courseTitle')}
      saveLabel={t('care.saveCourse')}
    >
      <RecordField
        control={control}
        name="itemId"
        label={t('medical.medicine')}
        isRequired
        source={MEDICINE_OPTIONS}
        creationForm={['ItemForm', { category: 'medical' }]}
      />
      <Columns>
        <ItemQuantityField
          control={control}
          name="qty"
          itemField="itemId"
          label={t('care.dose.detailTitle')}
        />
        <TextField
          control={control}
          name="dayCount"
          label={t('common.length')}
          isRequired
          inputMode="numeric"
          suffix={t('units.days')}
        />
      </Columns>
      <TimesField control={control} name="times" label={t('care.times')} />
      {course?.active && (
        <Button
          variant="dangerOutline"
          icon="stop-circle-outline"
          label={t('care.stopCourse')}
          onPress={() => stopCourse(course.id)}
        />
      )}
      {course && (
        <RecordActions
          id={course.id}
          deleteCommand={deleteTreatmentCourse}
          onDeleted={form.markSaved}
        />
      )}
    </FormPage>
  );
}

export function CourseFormScreen({
  route: { params },
}: ScreenProps<'CourseForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findTreatmentCourse} id={params.id}>
      {(course) => <CourseForm course={course} params={params} />}
    </OptionalRecordLoader>
  );
}
