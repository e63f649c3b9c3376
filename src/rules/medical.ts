import { z } from 'zod';
import { t } from '../i18n';
import { HEALTH_STATUSES } from '../types/elephants';
import { MEDICAL_RECORD_TYPES } from '../types/medical';
import {
  buildIntegerRange,
  buildOptionalNumber,
  buildRange,
  buildRequiredId,
  instant,
  longText,
  positiveQuantity,
  recordId,
  shortText,
} from './fields';

export const medicalRecordSchema = z.object({
  id: recordId,
  elephantId: recordId,
  date: instant,
  type: z.enum(MEDICAL_RECORD_TYPES),
  statusAfter: z.enum(HEALTH_STATUSES),
  weightKg: buildOptionalNumber(buildRange(50, 8000)),
  bodyCondition: buildIntegerRange(1, 5).nullable(),
  findings: longText,
  treatment: longText,
  vetName: shortText,
  medicines: z.array(
    z.object({
      itemId: buildRequiredId(t('medical.medicineRequired')),
      qty: positiveQuantity,
    }),
  ),
});

export type MedicalRecordValues = z.input<typeof medicalRecordSchema>;
