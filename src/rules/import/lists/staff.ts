import type { z } from 'zod';
import { t } from '../../../i18n';
import { listEnumOptions } from '../../../i18n/enumLabels';
import { ROLES, type Staff } from '../../../types/staff';
import { staffSchema, toStaffValues } from '../../staff';
import type { ImportForm } from '../types';
import {
  BOOLEAN_OPTIONS,
  BOOLEAN_SYNONYMS,
  defineChoiceField,
  defineField,
  DELETED_FIELD,
  RECORD_ID_FIELD,
} from './commonFields';

export type StaffFields = z.output<typeof staffSchema>;

export const STAFF_LIST: ImportForm<Staff, StaffFields> = {
  fields: {
    id: RECORD_ID_FIELD,
    name: defineField(
      'text',
      t('common.name'),
      `full name, name, names, staff name, ranger name, employee name,
      first name, first names, given name, forename, staff member, staff,
      ranger, employee, nom, nome, naam, jina`,
    ),
    surname: defineField(
      'text',
      t('importing.fields.surname'),
      'surname, last name, family name',
    ),
    role: defineChoiceField(
      t('staff.role'),
      'role, position, job title, job, rank, designation',
      listEnumOptions('role', ROLES),
      {
        ranger: `ranger, field ranger, game ranger, senior ranger, head ranger,
          section ranger, scout, game scout, guard, tracker, keeper`,
        manager: 'manager, reserve manager, park manager',
      },
    ),
    callSign: defineField(
      'text',
      t('staff.callSign'),
      'call sign, radio call sign, radio name, radio id, radio',
    ),
    active: defineChoiceField(
      t('common.active'),
      'active, is active, employed, status',
      BOOLEAN_OPTIONS,
      {
        true: `${BOOLEAN_SYNONYMS.true}, active, employed, current`,
        false: `${BOOLEAN_SYNONYMS.false}, inactive, not active, left, resigned, retired, former`,
      },
    ),
    deleted: DELETED_FIELD,
  },
  exportHeadings: ['callSign', 'deleted'],
  requiredFields: [],
  keyFields: ['callSign'],
  aliasField: 'callSign',
  defaults: { role: 'ranger' },
  templateFields: ['name', 'role', 'callSign', 'active'],
  schema: staffSchema,
  toFormValues: ({ active, ...values }, existing) => ({
    ...toStaffValues(existing),
    ...values,
    ...(active && { active: active === 'true' }),
  }),
};
