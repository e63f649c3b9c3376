import { t } from '../../../i18n';
import { listEnumOptions } from '../../../i18n/enumLabels';
import {
  type Elephant,
  HEALTH_STATUSES,
  LIFE_STATUSES,
  SEXES,
} from '../../../types/elephants';
import {
  type ElephantFields,
  elephantSchema,
  toElephantValues,
} from '../../elephants';
import { splitTerms } from '../cells';
import type { Candidate, ImportForm } from '../types';
import {
  defineChoiceField,
  defineField,
  defineUnits,
  NOTES_FIELD,
  RECORD_ID_FIELD,
} from './commonFields';

/**
 * The form's fields, and two that a list may hold although the form does not.
 */
export type ImportedElephant = ElephantFields &
  Partial<Pick<Elephant, 'healthStatus' | 'deceasedOn'>>;

export type ElephantCandidate = Candidate<Elephant, ImportedElephant>;

const AGE_UNITS = defineUnits({
  'y, yr, yrs, yo, year, years': 1,
  'm, mo, mos, mth, mths, month, months': 1 / 12,
  'w, wk, wks, week, weeks': 7 / 365,
  'd, day, days': 1 / 365,
});

export const ELEPHANT_LIST: ImportForm<Elephant, ImportedElephant> = {
  fields: {
    id: RECORD_ID_FIELD,
    name: defineField(
      'text',
      t('common.name'),
      'name, names, known as, nickname, house name, elephant, animal, individual, nom, nome, naam, jina',
    ),
    idTag: defineField(
      'text',
      t('elephants.idTag'),
      `id tag, tag, tag id, elephant id, individual id, animal id, id, id code,
      code, identifier, local identifier, ear tag, studbook, ref, reference,
      elephant no, elephant number, animal no, animal number, collar id,
      microchip, chip`,
    ),
    sex: defineChoiceField(
      t('elephants.sex'),
      'sex, gender, m/f, f/m, male/female, bull/cow, sexe, sexo',
      listEnumOptions('sex', SEXES),
      {
        F: 'f, female, fem, cow, ♀',
        M: 'm, male, bull, ♂',
        unknown: 'u, unknown, unsexed, undetermined',
      },
    ),
    birthYear: {
      ...defineField(
        'birth',
        t('elephants.birthYear'),
        'birth year, year of birth, yob, year born, birth yr, born, birth',
      ),
      unitFactors: AGE_UNITS,
    },
    birthDate: {
      ...defineField(
        'birth',
        t('elephants.birthDate'),
        'birth date, date of birth, dob, date born, birthday',
      ),
      unitFactors: AGE_UNITS,
    },
    age: {
      ...defineField('age', t('importing.fields.age'), 'age, years old'),
      unitFactors: AGE_UNITS,
    },
    herd: defineField(
      'text',
      t('elephants.herd'),
      'herd, herd name, family, family name, family group, family unit, herd id, family id, group, clan',
    ),
    marks: defineField(
      'longText',
      t('elephants.marks'),
      `distinguishing marks, marks, markings, distinguishing features,
      identifying marks, identifying features, id marks, id features, features`,
    ),
    lifeStatus: defineChoiceField(
      t('common.status'),
      'life status, status, alive/dead, fate',
      listEnumOptions('lifeStatus', LIFE_STATUSES),
      {
        active: 'active, alive, living, live, present, resident',
        deceased: 'deceased, dead, died',
        relocated: 'relocated, translocated, transferred, moved',
      },
    ),
    deceasedOn: defineField(
      'date',
      t('importing.fields.deceasedOn'),
      'deceased on, date of death, death date, dod',
    ),
    healthStatus: defineChoiceField(
      t('importing.fields.healthStatus'),
      'health status, health',
      listEnumOptions('health', HEALTH_STATUSES),
      {
        healthy: 'healthy, good, ok, well, normal',
        monitor: 'monitor, monitoring, watch',
        sick: 'sick, ill',
        injured: 'injured, wounded',
        critical: 'critical',
      },
    ),
    motherId: defineField(
      'text',
      t('family.mother'),
      `mother id, mother tag, mother's id, mother's tag, dam id, mother, dam,
      mother name, mother's name, calf of, mum, mom`,
    ),
    seekCode: defineField(
      'text',
      t('importing.fields.seekCode'),
      'seek code, seek, seek id',
    ),
    notes: NOTES_FIELD,
  },
  exportHeadings: ['idTag', 'lifeStatus'],
  requiredFields: [],
  keyFields: ['idTag'],
  aliasField: 'idTag',
  isAliasUnique: true,
  templateFields: splitTerms(
    'name, idTag, sex, birthYear, birthDate, herd, marks, lifeStatus, motherId, seekCode, notes',
  ),
  schema: elephantSchema,
  toFormValues: (values, existing) => ({
    ...toElephantValues(existing),
    // The schema derives a blank year from the date.
    ...(values.birthDate && { birthYear: '' }),
    ...values,
    // The cell holds a tag or a name, which `linkMothers` resolves.
    motherId: existing?.motherId ?? null,
  }),
};
