import { z } from 'zod';
import type { Instant } from '../types/common';
import { FENCE_STATUSES, type FenceSection } from '../types/fences';
import { addMilliseconds, DAY_MS } from '../utils/dates';
import { createId } from '../utils/ids';
import {
  buildIntegerRange,
  buildOptionalNumber,
  buildRange,
  buildRequiredNumber,
  longText,
  positiveNumber,
  recordId,
  requiredName,
  toNumberText,
} from './fields';

/** Practice puts a deterrent fence above 5 to 6 kV. There is no standard. */
const DEFAULT_MIN_VOLTAGE_KV = 5;

const voltageKv = buildRange(0, 30);

export const fenceSchema = z.object({
  id: recordId,
  name: requiredName,
  lengthKm: buildRequiredNumber(positiveNumber),
  notes: longText,
  minVoltageKv: buildRequiredNumber(voltageKv),
  inspectionIntervalDays: buildOptionalNumber(buildIntegerRange(1, 365)),
});

type FenceValues = z.input<typeof fenceSchema>;
export type FenceFields = z.output<typeof fenceSchema>;

export const inspectionSchema = z.object({
  id: recordId,
  fenceId: recordId,
  status: z.enum(FENCE_STATUSES),
  voltageKv: buildOptionalNumber(voltageKv),
  note: longText,
  /** Applies to a breach. */
  createsIncident: z.boolean(),
  /** Applies to any status but ok. */
  repairAssigneeId: recordId.nullable(),
});

export type InspectionValues = z.input<typeof inspectionSchema>;

export function toFenceValues(fence: FenceSection | null): FenceValues {
  return {
    id: fence?.id ?? createId(),
    name: fence?.name ?? '',
    lengthKm: toNumberText(fence?.lengthKm),
    notes: fence?.notes ?? '',
    minVoltageKv: toNumberText(fence?.minVoltageKv ?? DEFAULT_MIN_VOLTAGE_KV),
    inspectionIntervalDays: toNumberText(fence?.inspectionIntervalDays),
  };
}

export function getInspectionDueAt({
  inspectionIntervalDays,
  lastInspectedAt,
  createdAt,
}: Omit<FenceSection, 'inspectionDueAt'>): Instant | null {
  return inspectionIntervalDays === null
    ? null
    : addMilliseconds(
        lastInspectedAt ?? createdAt,
        inspectionIntervalDays * DAY_MS,
      );
}

/**
 * Applies `fields` to `existing`, or to a new section that is ok and never
 * inspected.
 */
export function buildFenceSection(
  fields: FenceFields,
  existing: FenceSection | null,
  now: Instant,
): FenceSection {
  const section = {
    currentStatus: 'ok' as const,
    lastInspectedAt: null,
    lastVoltageKv: null,
    createdAt: now,
    deleted: false,
    ...existing,
    ...fields,
  };
  return { ...section, inspectionDueAt: getInspectionDueAt(section) };
}
