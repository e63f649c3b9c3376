import { toQuantityText } from '../../src/rules/fields';
import type { MedicalRecordValues } from '../../src/rules/medical';
import {
  completeOccurrence,
  completeRound,
  skipOccurrence,
} from '../../src/services/care/logCommands';
import { saveTreatmentCourse } from '../../src/services/care/planCommands';
import { adjustStock } from '../../src/services/inventory/commands';
import { saveMedicalRecord } from '../../src/services/medical/commands';
import { DUNG_TYPES, INTAKE_PERCENTS } from '../../src/types/care';
import type { LocalTime } from '../../src/types/common';
import { countDaysBetween } from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import type { Simulation } from './Simulation';
import { MEDICAL_CASES } from './vocabulary';

export async function simulateRound(
  simulation: Simulation,
  dueTime: LocalTime,
): Promise<void> {
  const { repo, random, today: dueDate } = simulation;
  const keeper = simulation.pickRanger();
  const kind = 'feeding';
  await simulation.runCommand(
    completeRound,
    { kind: 'dose', dueDate, dueTime },
    keeper,
  );
  if (random.nextBoolean(0.01)) {
    return;
  }
  // Two of last evening's feedings are left unlogged, so that something is
  // overdue.
  if (simulation.remainingDays === 1 && dueTime === '21:00') {
    const feedings = await repo.feedingLogs.listInRound({ dueDate, dueTime });
    for (const { id } of feedings.slice(2)) {
      await simulation.runCommand(completeOccurrence, { kind, id }, keeper);
    }
    return;
  }
  if (random.nextBoolean(0.3)) {
    const feedings = await repo.feedingLogs.listInRound({ dueDate, dueTime });
    await simulation.runCommand(
      completeOccurrence,
      {
        kind,
        id: random.pickItem(feedings).id,
        eatenPercent: random.pickItem(INTAKE_PERCENTS),
        dung: random.pickItem(DUNG_TYPES),
      },
      keeper,
    );
    await simulation.runCommand(
      skipOccurrence,
      { kind, id: random.pickItem(feedings).id },
      keeper,
    );
  }
  await simulation.runCommand(
    completeRound,
    { kind, dueDate, dueTime },
    keeper,
  );
}

function buildCheckup(
  { now }: Simulation,
  elephantId: string,
): MedicalRecordValues {
  return {
    id: createId(),
    elephantId,
    date: now,
    type: 'checkup',
    statusAfter: 'healthy',
    weightKg: '',
    bodyCondition: null,
    findings: 'Bright and feeding well.',
    treatment: '',
    vetName: 'Mobile vet unit',
    medicines: [],
  };
}

async function treatIllness(simulation: Simulation): Promise<void> {
  const { random, elephants, items } = simulation;
  const medicalCase = random.pickItem(MEDICAL_CASES);
  const itemId = random.pickItem(
    items.filter(({ category }) => category === 'medical'),
  ).id;
  const record = {
    ...buildCheckup(simulation, random.pickItem(elephants).id),
    ...medicalCase,
    medicines: [{ itemId, qty: '2' }],
  };
  await simulation.runCommand(
    saveMedicalRecord,
    record,
    simulation.pickRanger(),
  );
  if (medicalCase.type !== 'observation') {
    await simulation.runCommand(saveTreatmentCourse, {
      id: createId(),
      elephantId: record.elephantId,
      medicalRecordId: record.id,
      itemId,
      qty: '1',
      times: ['09:00', '18:00'],
      dayCount: '4',
    });
  }
}

export async function simulateVetVisit(simulation: Simulation): Promise<void> {
  const { repo, random, today } = simulation;
  const { rows: patients } = await repo.elephants.listUnwell({ limit: 1000 });
  for (const { id } of patients.filter(() => random.nextBoolean(0.08))) {
    await simulation.runCommand(saveMedicalRecord, {
      ...buildCheckup(simulation, id),
      findings: 'Recovered.',
    });
  }
  await simulation.repeatEvent(4, async () => {
    const { id, birthDate, healthStatus } = await repo.elephants.get(
      simulation.takeNextCalfId(),
    );
    const weightKg = Math.round(
      110 +
        countDaysBetween(birthDate ?? today, today) * 0.6 +
        random.nextInteger(-4, 4),
    );
    await simulation.runCommand(
      saveMedicalRecord,
      {
        ...buildCheckup(simulation, id),
        statusAfter: healthStatus,
        findings: 'Routine weighing.',
        weightKg: String(weightKg),
        bodyCondition: random.pickItem([2, 3, 3, 3, 4]),
      },
      simulation.pickRanger(),
    );
  });
  await simulation.repeatEvent(1.5, () => treatIllness(simulation));
}

export async function simulateStockChanges(
  simulation: Simulation,
): Promise<void> {
  const { repo, random, items } = simulation;
  const { rows: lowItems } = await repo.items.listPage(
    { isLow: true },
    { limit: 1000 },
  );
  // Milk is reordered at once. Other stock waits for a delivery.
  for (const { id, reorderLevel } of lowItems.filter(
    ({ name }) => name.startsWith('Milk') || random.nextBoolean(0.01),
  )) {
    await simulation.runCommand(adjustStock, {
      itemId: id,
      direction: 'add',
      qty: toQuantityText(reorderLevel * 3),
      reason: 'restock',
      note: '',
    });
  }
  await simulation.repeatEvent(5, () =>
    simulation.runCommand(
      adjustStock,
      {
        itemId: random.pickItem(items).id,
        direction: 'remove',
        qty: String(random.nextInteger(2, 20)),
        reason: random.nextBoolean(0.1) ? 'loss' : 'adjustment',
        note: '',
      },
      simulation.pickRanger(),
    ),
  );
}
