import type { Entity, Instant, Thousandths } from './common';
import type { HealthStatus } from './elephants';

export const MEDICAL_RECORD_TYPES = [
  'checkup',
  'treatment',
  'injury',
  'vaccination',
  'observation',
] as const;
type MedicalRecordType = (typeof MEDICAL_RECORD_TYPES)[number];

export interface MedicalRecord extends Entity {
  elephantId: string;
  date: Instant;
  type: MedicalRecordType;
  statusAfter: HealthStatus;
  weightKg: number | null;
  /** 1 (very thin) to 5 (very fat). */
  bodyCondition: number | null;
  findings: string;
  treatment: string;
  vetName: string;
  authorId: string;
}

export interface MedicalRecordRow extends MedicalRecord {
  authorName: string;
  elephantName: string;
}

export interface MedicineUse extends Entity {
  medicalRecordId: string;
  itemId: string;
  qty: Thousandths;
}

export interface MedicineUseRow extends MedicineUse {
  itemName: string;
  unit: string;
}

export interface MedicalRecordDetail extends MedicalRecordRow {
  medicines: MedicineUseRow[];
}
