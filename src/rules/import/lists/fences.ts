import { t } from '../../../i18n';
import type { FenceSection } from '../../../types/fences';
import { type FenceFields, fenceSchema, toFenceValues } from '../../fences';
import { splitTerms } from '../cells';
import type { ImportForm } from '../types';
import {
  defineField,
  defineUnits,
  DELETED_FIELD,
  NOTES_FIELD,
  RECORD_ID_FIELD,
} from './commonFields';

export const FENCE_LIST: ImportForm<FenceSection, FenceFields> = {
  fields: {
    id: RECORD_ID_FIELD,
    name: defineField(
      'text',
      t('common.name'),
      `name, section name, fence name, fence section, section, fence,
      fence line, segment, section id, fence id, sector`,
    ),
    lengthKm: {
      ...defineField(
        'number',
        t('importing.fields.lengthKm'),
        'length km, length, section length, fence length, distance, km, kilometres, kilometers, metres, meters',
      ),
      unitFactors: defineUnits({
        'km, kms, kilometres, kilometers': 1,
        'm, metres, meters': 0.001,
        'mi, mile, miles': 1.609344,
        'yd, yds, yards': 0.0009144,
        'ft, feet': 0.0003048,
      }),
    },
    minVoltageKv: {
      ...defineField(
        'number',
        t('importing.fields.minVoltageKv'),
        'min voltage kv, alert below, min voltage, minimum voltage, voltage threshold, min kv',
      ),
      unitFactors: defineUnits({ kv: 1, 'v, volts': 0.001 }),
    },
    inspectionIntervalDays: {
      ...defineField(
        'number',
        t('importing.fields.inspectionIntervalDays'),
        'inspection interval days, inspect every, inspection interval, check every, interval',
      ),
      unitFactors: defineUnits({
        'd, day, days': 1,
        'wk, week, weeks': 7,
        'month, months': 30,
      }),
    },
    notes: NOTES_FIELD,
    deleted: DELETED_FIELD,
  },
  exportHeadings: ['lengthKm', 'deleted'],
  requiredFields: ['lengthKm'],
  keyFields: [],
  templateFields: splitTerms(
    'name, lengthKm, minVoltageKv, inspectionIntervalDays, notes',
  ),
  schema: fenceSchema,
  toFormValues: (values, existing) => ({
    ...toFenceValues(existing),
    ...values,
  }),
};
