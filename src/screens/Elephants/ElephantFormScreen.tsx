import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { Disclosure } from '../../components/Disclosure';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormPage } from '../../components/form/FormPage';
import { PhotoField } from '../../components/form/PhotoField';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { Columns } from '../../components/layout';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import {
  type ElephantValues,
  formatAge,
  toElephantValues,
  validateBirth,
} from '../../rules/elephants';
import { saveElephant } from '../../services/elephants/commands';
import { findElephant } from '../../services/elephants/queries';
import { ELEPHANT_OPTIONS } from '../../services/optionSources';
import { type Elephant, LIFE_STATUSES, SEXES } from '../../types/elephants';
import { SeekCodeField } from '../Identify/SeekCodeField';
import { HerdField } from './HerdField';

function BirthYearField({
  control,
}: {
  control: Control<ElephantValues>;
}): ReactElement {
  const today = useToday();
  const birth = {
    birthYear: Number(useWatch({ control, name: 'birthYear' })),
    birthDate: null,
  };
  const isValid =
    Number.isInteger(birth.birthYear) && !validateBirth(birth, today).birthYear;
  return (
    <TextField
      control={control}
      name="birthYear"
      label={t('elephants.birthYear')}
      hint={t('elephants.estimated')}
      inputMode="numeric"
      suffix={isValid ? formatAge(birth, today) : undefined}
    />
  );
}

function ElephantForm({
  elephant,
}: {
  elephant: Elephant | null;
}): ReactElement {
  const form = useCommandForm(saveElephant, toElephantValues(elephant));
  const { control } = form;
  const { errors } = useFormState({ control });
  return (
    <FormPage
      form={form}
      title={elephant ? t('elephants.edit') : t('elephants.new')}
      saveLabel={t('elephants.save')}
    >
      <PhotoField
        control={control}
        name="photoUris"
        label={t('photos.photo')}
        maxCount={1}
      />
      <Columns>
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          isRequired
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="idTag"
          label={t('elephants.idTag')}
          isRequired
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <ChoiceField
        control={control}
        name="sex"
        label={t('elephants.sex')}
        options={listEnumOptions('sex', SEXES)}
      />
      <Columns>
        <BirthYearField control={control} />
        <HerdField control={control} />
      </Columns>
      <TextField
        control={control}
        name="marks"
        label={t('elephants.marks')}
        multiline
      />
      <ChoiceField
        control={control}
        name="lifeStatus"
        label={t('common.status')}
        options={listEnumOptions('lifeStatus', LIFE_STATUSES)}
      />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('elephants.notesHint')}
        multiline
      />
      <Disclosure
        title={t('common.more')}
        isForcedOpen={Boolean(
          errors.birthDate ?? errors.motherId ?? errors.seekCode,
        )}
      >
        <DateField
          control={control}
          name="birthDate"
          label={t('elephants.birthDate')}
        />
        <RecordField
          control={control}
          name="motherId"
          label={t('family.mother')}
          source={ELEPHANT_OPTIONS}
        />
        <SeekCodeField control={control} />
      </Disclosure>
    </FormPage>
  );
}

export function ElephantFormScreen({
  route,
}: ScreenProps<'ElephantForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findElephant} id={route.params.id}>
      {(elephant) => <ElephantForm elephant={elephant} />}
    </OptionalRecordLoader>
  );
}
