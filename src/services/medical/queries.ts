import type { Page, PageRequest, TimeSeriesPoint } from '../../types/common';
import type {
  MedicalRecordDetail,
  MedicalRecordRow,
} from '../../types/medical';
import type { QueryContext } from '../command';

const GROWTH_CHART_POINTS = 60;

type Growth = Record<'weights' | 'bodyConditions', TimeSeriesPoint[]>;

export function listMedicalRecords(
  { repo }: QueryContext,
  request: PageRequest,
  elephantId: string,
): Promise<Page<MedicalRecordRow>> {
  return repo.medicalRecords.listPage({ elephantId }, request);
}

export async function findMedicalRecord(
  { repo }: QueryContext,
  id: string,
): Promise<MedicalRecordDetail | null> {
  const record = await repo.medicalRecords.findRow(id);
  return (
    record && { ...record, medicines: await repo.medicineUses.listByRecord(id) }
  );
}

export async function getGrowth(
  { repo }: QueryContext,
  elephantId: string,
): Promise<Growth> {
  return {
    weights: await repo.medicalRecords.listMeasurements(
      elephantId,
      'weightKg',
      GROWTH_CHART_POINTS,
    ),
    bodyConditions: await repo.medicalRecords.listMeasurements(
      elephantId,
      'bodyCondition',
      GROWTH_CHART_POINTS,
    ),
  };
}
